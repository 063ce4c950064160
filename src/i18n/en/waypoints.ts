export const waypoints = {
  category: {
    danger: "Danger",
    washout: "Washout",
    speedLimit: "Speed limit",
    fuel: "Fuel",
    camp: "Camp",
    other: "Waypoint",
    voice: "Voice note",
  },
} as const;
