export const units = {
  short: {
    m: "m",
    km: "km",
    ft: "ft",
    mi: "mi",
    kmh: "km/h",
    mph: "mph",
  },
  spoken: {
    m_one: "{{count, number}} Meter",
    m_other: "{{count, number}} Meter",
    km_one: "{{count, number}} Kilometer",
    km_other: "{{count, number}} Kilometer",
    ft_one: "{{count, number}} Fuß",
    ft_other: "{{count, number}} Fuß",
    mi_one: "{{count, number}} Meile",
    mi_other: "{{count, number}} Meilen",
    kmh_one: "{{count, number}} Kilometer pro Stunde",
    kmh_other: "{{count, number}} Kilometer pro Stunde",
    mph_one: "{{count, number}} Meile pro Stunde",
    mph_other: "{{count, number}} Meilen pro Stunde",
  },
};
