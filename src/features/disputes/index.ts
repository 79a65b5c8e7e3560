import type {FeatureScreens} from '@/shared/navigation';
import './routes';
import {AdminDisputeChatScreen} from './screens/AdminDisputeChatScreen';
import {AdminDisputeScreen} from './screens/AdminDisputeScreen';
import {AdminDisputesScreen} from './screens/AdminDisputesScreen';
import {DisputeScreen} from './screens/DisputeScreen';
import {MyReportsScreen} from './screens/MyReportsScreen';
import {ReportProblemScreen} from './screens/ReportProblemScreen';

export const disputeScreens: FeatureScreens = {
  ReportProblem: ReportProblemScreen,
  MyReports: MyReportsScreen,
  Dispute: DisputeScreen,
  AdminDisputes: AdminDisputesScreen,
  AdminDispute: AdminDisputeScreen,
  AdminDisputeChat: AdminDisputeChatScreen,
};
