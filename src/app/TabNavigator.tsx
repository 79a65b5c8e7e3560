import type {ReactElement} from 'react';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AccountTab} from '@/features/account';
import {ActivityTab} from '@/features/activity';
import {DriveTab, EarningsTab} from '@/features/driver';
import {HomeTab} from '@/features/home';
import {WalletTab} from '@/features/wallet';
import {useAccount} from '@/shared/account';
import type {TabRoutes} from '@/shared/navigation';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const {mode} = useAccount().user;
  return (
    <Tabs.Navigator
      key={mode}
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      {mode === 'driver' ? (
        <>
          <Tabs.Screen name="Drive" component={DriveTab} />
          <Tabs.Screen name="Earnings" component={EarningsTab} />
        </>
      ) : (
        <>
          <Tabs.Screen name="Home" component={HomeTab} />
          <Tabs.Screen name="Activity" component={ActivityTab} />
        </>
      )}
      <Tabs.Screen name="Wallet" component={WalletTab} navigationKey={mode} />
      <Tabs.Screen name="Account" component={AccountTab} navigationKey={mode} />
    </Tabs.Navigator>
  );
}
