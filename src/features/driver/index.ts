import type {ReactNode} from 'react';
import type {FeatureScreens} from '@/shared/navigation';

export const driverScreens: FeatureScreens = {};

export function DriveTab(): null {
  return null;
}

export function EarningsTab(): null {
  return null;
}

export function DriverProvider({children}: {children: ReactNode}): ReactNode {
  return children;
}

export function DriverStopPill(): null {
  return null;
}

export {ModeSwitchPill} from './components/ModeSwitchPill';
export {useModeSwitch} from './hooks/useModeSwitch';
