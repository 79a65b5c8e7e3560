import type {FeatureScreens} from '@/shared/navigation';
import {TripReceiptScreen} from './screens/TripReceiptScreen';
import {TripScreen} from './screens/TripScreen';

export {ActiveTripPills} from './components/ActiveTripPills';

export const tripScreens: FeatureScreens = {Trip: TripScreen, TripReceipt: TripReceiptScreen};
