export const activityStrings = {};
