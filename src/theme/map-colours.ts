export interface MapColours {
  ground: string;
  trail: string;
  ridden: string;
  ahead: string;
  casing: string;
  rider: string;
  urgentRing: string;
  plainRing: string;
}

/** Every line has at least 3:1 contrast with the ground, the gold one through its casing. */
export const MAP_COLOURS: Record<"day" | "night", MapColours> = {
  day: {
    ground: "#f5f0ea",
    trail: "#7a3fa3",
    ridden: "#857a6e",
    ahead: "#e1a566",
    casing: "#1a1208",
    rider: "#1463d6",
    urgentRing: "#b91c1c",
    plainRing: "#6b5e52",
  },
  night: {
    ground: "#0c0a09",
    trail: "#b996dd",
    ridden: "#78716c",
    ahead: "#e1a566",
    casing: "#000000",
    rider: "#5aa2ff",
    urgentRing: "#f87171",
    plainRing: "#a8a29e",
  },
};
