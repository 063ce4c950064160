export const voice = {
  start: "Voice waypoint",
  finish: "Finish the voice waypoint",
  saved: "Voice waypoint saved",
  noFix: { title: "No position yet", body: "A voice waypoint needs GPS. Try again once the map shows where you are." },
  withoutAudio: "Position saved without audio",
  microphoneDenied: "The microphone is not allowed. You can allow it in your settings.",
  microphoneInUse: "The microphone is already recording.",
  nothingRecorded: "The microphone recorded nothing.",
  play: "Play the voice note",
  stop: "Stop the voice note",
  playFailed: "Couldn't play the voice note",
} as const;
