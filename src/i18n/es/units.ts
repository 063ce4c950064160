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
    km_one: "{{count, number}} kilómetro",
    km_other: "{{count, number}} kilómetros",
    ft_one: "{{count, number}} pie",
    ft_other: "{{count, number}} pies",
    mi_one: "{{count, number}} milla",
    mi_other: "{{count, number}} millas",
    kmh_one: "{{count, number}} kilómetro por hora",
    kmh_other: "{{count, number}} kilómetros por hora",
    mph_one: "{{count, number}} milla por hora",
    mph_other: "{{count, number}} millas por hora",
  },
};
