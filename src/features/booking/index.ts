import type {FeatureScreens} from '@/shared/navigation';

export const bookingScreens: FeatureScreens = {};
