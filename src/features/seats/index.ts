import type {FeatureScreens} from '@/shared/navigation';

export const seatScreens: FeatureScreens = {};
