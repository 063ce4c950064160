import type { Corridor } from "@/types/offline";

export const isFinished = (state: Corridor["state"]): boolean => state === "ready" || state === "partial";
