export const offline = { title: "Offline maps" } as const;
