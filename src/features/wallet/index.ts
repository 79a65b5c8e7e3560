import type {FeatureScreens} from '@/shared/navigation';
import './routes';
import {AdminPaymentsScreen} from './screens/AdminPaymentsScreen';
import {BalanceRequestScreen} from './screens/BalanceRequestScreen';
import {OpenHoldsScreen} from './screens/OpenHoldsScreen';
import {TopUpScreen} from './screens/TopUpScreen';
import {TransactionScreen} from './screens/TransactionScreen';
import {TransactionsScreen} from './screens/TransactionsScreen';
import {WithdrawScreen} from './screens/WithdrawScreen';

export {WalletTab} from './screens/WalletTab';

export const walletScreens: FeatureScreens = {
  AdminPayments: AdminPaymentsScreen,
  BalanceRequest: BalanceRequestScreen,
  OpenHolds: OpenHoldsScreen,
  TopUp: TopUpScreen,
  Transaction: TransactionScreen,
  Transactions: TransactionsScreen,
  Withdraw: WithdrawScreen,
};
