export const units = {
  short: { m: "m", km: "km", ft: "ft", mi: "mi", kmh: "km/h", mph: "mph" },
  spoken: {
    m_one: "{{count, number}} metre",
    m_other: "{{count, number}} metres",
    km_one: "{{count, number}} kilometre",
    km_other: "{{count, number}} kilometres",
    ft_one: "{{count, number}} foot",
    ft_other: "{{count, number}} feet",
    mi_one: "{{count, number}} mile",
    mi_other: "{{count, number}} miles",
    kmh_one: "{{count, number}} kilometre per hour",
    kmh_other: "{{count, number}} kilometres per hour",
    mph_one: "{{count, number}} mile per hour",
    mph_other: "{{count, number}} miles per hour",
  },
} as const;
