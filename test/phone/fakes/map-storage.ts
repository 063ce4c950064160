export const newMapStorage = () => ({});
