export const newKeychain = () => ({});
