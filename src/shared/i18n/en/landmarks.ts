export const landmarksStrings = {};
