/** What iOS shows when it asks for a permission. The app config reads these, so this file imports nothing. */
export const permissions = {
  location:
    "Your position is used to follow tracks, record rides and warn you of hazards. Your group sees it only if you turn sharing on.",
  backgroundLocation:
    "Your position is used to keep recording and warning you of hazards while the phone is locked. Your group sees it only if you turn sharing on.",
  camera: "The camera is used to take a photo of a waypoint.",
  photos: "Your photos are used to add a picture to a waypoint.",
  microphone: "The microphone is used to record voice notes and to talk to your group.",
} as const;
