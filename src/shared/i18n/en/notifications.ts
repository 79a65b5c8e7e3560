export const notificationsStrings = {};
