export const driverStrings = {};
