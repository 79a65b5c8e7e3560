import type {FeatureScreens} from '@/shared/navigation';
import './routes';
import {AboutScreen} from './screens/AboutScreen';
import {CampusIdScreen} from './screens/CampusIdScreen';
import {DeleteAccountScreen} from './screens/DeleteAccountScreen';
import {DriverApplicationScreen} from './screens/DriverApplicationScreen';
import {HelpScreen} from './screens/HelpScreen';

export {VehiclePhotos} from './components/VehiclePhotos';
export {AccountTab} from './screens/AccountTab';

export const accountScreens: FeatureScreens = {
  About: AboutScreen,
  CampusId: CampusIdScreen,
  DeleteAccount: DeleteAccountScreen,
  DriverApplication: DriverApplicationScreen,
  Help: HelpScreen,
};
