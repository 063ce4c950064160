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
    m_one: "{{count, number}} metro",
    m_other: "{{count, number}} metros",
    km_one: "{{count, number}} quilômetro",
    km_other: "{{count, number}} quilômetros",
    ft_one: "{{count, number}} pé",
    ft_other: "{{count, number}} pés",
    mi_one: "{{count, number}} milha",
    mi_other: "{{count, number}} milhas",
    kmh_one: "{{count, number}} quilômetro por hora",
    kmh_other: "{{count, number}} quilômetros por hora",
    mph_one: "{{count, number}} milha por hora",
    mph_other: "{{count, number}} milhas por hora",
  },
};
