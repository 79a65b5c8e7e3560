import type {TrackingErrorCode} from '@domain/callables/tracking';

export const trackingStrings = {
  title: {ride: 'Share your trip', delivery: 'Share with {{name}}'},
  link: {
    title: 'A live link, no app needed',
    ride: 'It shows your progress, your arrival time and your driver’s name and plate.',
    delivery: 'It shows where the parcel is, when it arrives and the driver’s name and plate.',
  },
  pin: {
    title: 'The delivery PIN is in the message',
    body: 'Whoever has it can collect the parcel, so send it only to {{name}}.',
  },
  expiry: {
    title: 'It stops by itself',
    body: 'The link works until an hour after the trip ends. You can stop it sooner.',
  },
  share: {ride: 'Share link', delivery: 'Send link and PIN'},
  sharePinOnly: 'Send only the PIN',
  stop: 'Stop sharing',
  stopping: 'Stopping…',
  isShared: 'Your link is on. Anyone who has it can follow this trip.',
  isStillShared: 'Your tracking link is still on.',
  isStopped: 'Sharing stopped. The old link no longer works.',
  message: {
    ride: 'I’m taking an Oyenko ride from {{pickup}} to {{dropoff}}. Follow it live: {{url}}',
    parcel:
      'Hi {{name}}, I’m sending you a parcel with Oyenko. Collect it at {{dropoff}}.\n\nYour PIN is {{pin}}. Tell it to the driver only when you have the parcel.',
    parcelLink: 'Follow it live: {{url}}',
  },
};

export const trackingErrorStrings: Record<TrackingErrorCode, string> = {
  tripEnded: 'This trip has ended, so there is nothing left to follow.',
};
