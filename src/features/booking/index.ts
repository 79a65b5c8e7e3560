import type {FeatureScreens} from '@/shared/navigation';
import {BookRideScreen} from './screens/BookRideScreen';
import {ChooseRouteScreen} from './screens/ChooseRouteScreen';

export {BookingFooter} from './components/BookingFooter';
export {PaymentChoice} from './components/PaymentChoice';
export {RouteUnavailable} from './components/RouteUnavailable';
export {useDriverAvailability} from './hooks/useDriverAvailability';
export {usePaymentChoice} from './hooks/usePaymentChoice';
export {findRouteDetails, useRouteDetails, type RouteDetails} from './hooks/useRouteDetails';
export {useTripBooking} from './hooks/useTripBooking';

export const bookingScreens: FeatureScreens = {
  ChooseRoute: ChooseRouteScreen,
  BookRide: BookRideScreen,
};
