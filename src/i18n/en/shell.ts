export const shell = {
  menu: "Menu",
  offline: "Offline. GPS and alerts still work.",
  offlineTag: "Offline",
  crash: {
    title: "This screen stopped working",
    body: "Your library is safe. Try again, and restart the app if this comes back.",
    bodyRiding: "Your ride carries on: alerts still sound, and a recording keeps its points.",
    retry: "Try again",
  },
} as const;
