import type {FeatureScreens} from '@/shared/navigation';

export const walletScreens: FeatureScreens = {};

export function WalletTab(): null {
  return null;
}
