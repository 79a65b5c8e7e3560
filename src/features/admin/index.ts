import type {FeatureScreens} from '@/shared/navigation';

export const adminScreens: FeatureScreens = {};
