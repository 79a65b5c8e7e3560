import type {FeatureScreens} from '@/shared/navigation';

export const deliveryScreens: FeatureScreens = {};
