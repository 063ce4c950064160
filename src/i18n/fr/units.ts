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
    m_one: "{{count, number}} mètre",
    m_other: "{{count, number}} mètres",
    km_one: "{{count, number}} kilomètre",
    km_other: "{{count, number}} kilomètres",
    ft_one: "{{count, number}} pied",
    ft_other: "{{count, number}} pieds",
    mi_one: "{{count, number}} mile",
    mi_other: "{{count, number}} miles",
    kmh_one: "{{count, number}} kilomètre par heure",
    kmh_other: "{{count, number}} kilomètres par heure",
    mph_one: "{{count, number}} mile par heure",
    mph_other: "{{count, number}} miles par heure",
  },
};
