import type {FeatureScreens} from '@/shared/navigation';
import {AdminHomeScreen} from './screens/AdminHomeScreen';
import {AuditLogScreen} from './screens/AuditLogScreen';
import {CampusEditorScreen} from './screens/CampusEditorScreen';
import {FareEditorScreen} from './screens/FareEditorScreen';
import {LandmarkEditorScreen} from './screens/LandmarkEditorScreen';
import {LandmarkListScreen} from './screens/LandmarkListScreen';
import {NewCampusScreen} from './screens/NewCampusScreen';
import {UserDetailScreen} from './screens/UserDetailScreen';
import {UserSearchScreen} from './screens/UserSearchScreen';
import {VerificationScreen} from './screens/VerificationScreen';

export const adminScreens: FeatureScreens = {
  AdminHome: AdminHomeScreen,
  AdminVerification: VerificationScreen,
  AdminUsers: UserSearchScreen,
  AdminUser: UserDetailScreen,
  AdminCampus: CampusEditorScreen,
  AdminNewCampus: NewCampusScreen,
  AdminFares: FareEditorScreen,
  AdminLandmarks: LandmarkListScreen,
  AdminLandmark: LandmarkEditorScreen,
  AdminAuditLog: AuditLogScreen,
};
