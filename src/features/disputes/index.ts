import type {FeatureScreens} from '@/shared/navigation';

export const disputeScreens: FeatureScreens = {};
