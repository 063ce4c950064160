import { create } from "zustand";

/** The voice waypoint being made. It is "busy" while the microphone opens, and while the clip is stored. */
export const useVoiceStore = create<{ status: "idle" | "busy" | "listening" }>(() => ({ status: "idle" }));
