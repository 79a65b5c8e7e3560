import type {FeatureScreens} from '@/shared/navigation';

export const tripScreens: FeatureScreens = {};
