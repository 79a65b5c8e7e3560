export const bookingStrings = {};
