import type {FeatureScreens} from '@/shared/navigation';

export const accountScreens: FeatureScreens = {};

export function AccountTab(): null {
  return null;
}
