export const deliveryStrings = {};
