export const settings = {
  title: "Settings",
  language: "Language",
  night: { title: "Night mode", hint: "Auto follows the phone.", auto: "Auto", on: "On", off: "Off" },
  units: { title: "Units", metric: "Metric", imperial: "Imperial" },
  alertMode: {
    title: "Alerts",
    hint: "Voice says what is ahead and how far. Sound plays a tone alone.",
    voice: "Voice",
    sound: "Sound",
  },
  offTrack: {
    title: "Off-track alert",
    hint: "Sounds after 10 seconds further than this from the track.",
    label: "Distance from the track",
    range: "Enter a distance from {{min}} to {{max}}.",
  },
} as const;
