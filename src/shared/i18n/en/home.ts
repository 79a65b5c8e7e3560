export const homeStrings = {
  whereTo: 'Where to, {{name}}?',
  driversOnline_one: '{{count}} driver online',
  driversOnline_other: '{{count}} drivers online',
  noDrivers: 'No drivers online',
  wallet: 'Wallet',
  walletBalance: 'Wallet, {{balance}} available',
  tiles: {ride: 'Ride', intercity: 'Inter-city', delivery: 'Delivery', events: 'Events'},
  rideAgain: 'Ride again',
  popular: 'Popular on campus',
  landmarksOffline: 'Your campus’s landmarks will load when you’re back online.',
};
