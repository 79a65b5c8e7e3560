import type {ErrorCode} from '@domain/callables';
import {accountErrorStrings, accountStrings} from './account';
import {activityStrings} from './activity';
import {adminErrorStrings, adminStrings} from './admin';
import {bookingStrings} from './booking';
import {chatErrorStrings, chatStrings} from './chat';
import {commonErrorStrings, commonStrings} from './common';
import {deliveryStrings} from './delivery';
import {disputeErrorStrings, disputesStrings} from './disputes';
import {driverStrings} from './driver';
import {homeStrings} from './home';
import {imageErrorStrings, imagesStrings} from './images';
import {landmarksStrings} from './landmarks';
import {notificationsStrings} from './notifications';
import {seatErrorStrings, seatsStrings} from './seats';
import {signInErrorStrings, signInStrings} from './signIn';
import {trackingErrorStrings, trackingStrings} from './tracking';
import {tripErrorStrings, tripsStrings} from './trips';
import {paymentErrorStrings, walletStrings} from './wallet';

const errorStrings: Record<ErrorCode, string> = {
  ...accountErrorStrings,
  ...adminErrorStrings,
  ...chatErrorStrings,
  ...commonErrorStrings,
  ...disputeErrorStrings,
  ...imageErrorStrings,
  ...seatErrorStrings,
  ...signInErrorStrings,
  ...trackingErrorStrings,
  ...tripErrorStrings,
  ...paymentErrorStrings,
};

/** One i18next namespace per feature. */
export const englishResources = {
  account: accountStrings,
  activity: activityStrings,
  admin: adminStrings,
  booking: bookingStrings,
  chat: chatStrings,
  common: commonStrings,
  delivery: deliveryStrings,
  disputes: disputesStrings,
  driver: driverStrings,
  home: homeStrings,
  images: imagesStrings,
  landmarks: landmarksStrings,
  notifications: notificationsStrings,
  seats: seatsStrings,
  signIn: signInStrings,
  tracking: trackingStrings,
  trips: tripsStrings,
  wallet: walletStrings,
  errors: errorStrings,
};
