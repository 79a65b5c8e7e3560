/** react-native-permissions ships no mock in its package, so adapter tests share this one. */
export const PERMISSIONS = {
  ANDROID: {ACCESS_FINE_LOCATION: 'fineLocation', ACCESS_COARSE_LOCATION: 'coarseLocation'},
  IOS: {LOCATION_WHEN_IN_USE: 'locationWhenInUse', CAMERA: 'camera'},
};
export const check = jest.fn();
export const request = jest.fn();
export const requestMultiple = jest.fn();
export const requestNotifications = jest.fn();
