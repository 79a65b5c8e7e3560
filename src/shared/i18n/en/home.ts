export const homeStrings = {};
