export const speech = {
  offTrack: "Off track",
  backOnTrack: "Back on track",
  signal: { lost: "GPS lost", weak: "GPS weak", good: "GPS back" },
  delayed: "Alerts are delayed. Charge the phone, or keep the screen on.",
  alertsOff: "Alerts off",
  recordingInterrupted: "The app was closed. Recording is paused.",
  storageFailing: "The ride can't be saved. Free some space on the phone.",
  test: "Sound check. This is how alerts will sound.",
  // Written, not spoken.
  notification: {
    title: "Ride in progress",
    body: "Hazard alerts stay on while the phone is locked.",
  },
  problem: {
    state: "The last ride's progress could not be read. Start following again.",
    log: "All or part of a recording could not be read. Its file has been kept.",
    trail: "The track that you were following could not be opened.",
    waypoints: "Some waypoints could not be read, and will not alert.",
    settings: "Your settings could not be read. The defaults are in use.",
    interrupted: "The sound was interrupted.",
    emptyRecording: "No points were recorded, so there is nothing to save.",
  },
} as const;
