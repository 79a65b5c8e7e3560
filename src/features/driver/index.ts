import type {FeatureScreens} from '@/shared/navigation';
import {DriverRatingsScreen} from './screens/DriverRatingsScreen';

export {DriverStopPill} from './components/DriverStopPill';
export {ModeSwitchPill} from './components/ModeSwitchPill';
export {DriverProvider} from './DriverProvider';
export {useHasUnsentSteps} from './hooks/useHasUnsentSteps';
export {useModeSwitch} from './hooks/useModeSwitch';
export {DriveTab} from './screens/DriveTab';
export {EarningsTab} from './screens/EarningsTab';

export const driverScreens: FeatureScreens = {DriverRatings: DriverRatingsScreen};
