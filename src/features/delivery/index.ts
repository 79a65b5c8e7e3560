import type {FeatureScreens} from '@/shared/navigation';
import {RequestDeliveryScreen} from './screens/RequestDeliveryScreen';

export const deliveryScreens: FeatureScreens = {RequestDelivery: RequestDeliveryScreen};
