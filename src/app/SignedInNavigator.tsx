import {useState, type ComponentType, type ReactElement} from 'react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {accountScreens} from '@/features/account';
import {adminScreens} from '@/features/admin';
import {bookingScreens} from '@/features/booking';
import {ChatProvider, chatScreens} from '@/features/chat';
import {deliveryScreens} from '@/features/delivery';
import {disputeScreens} from '@/features/disputes';
import {DriverProvider, driverScreens} from '@/features/driver';
import {NotificationBanner, notificationScreens} from '@/features/notifications';
import {OfflineTickets, seatScreens} from '@/features/seats';
import {tripScreens} from '@/features/trips';
import {walletScreens} from '@/features/wallet';
import type {FeatureScreens, RouteParams} from '@/shared/navigation';
import {TabNavigator} from './TabNavigator';
import {useSessionCheck} from './useServerContact';

const Stack = createNativeStackNavigator<RouteParams>();

const screens: FeatureScreens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...adminScreens,
  ...bookingScreens,
  ...chatScreens,
  ...deliveryScreens,
  ...disputeScreens,
  ...driverScreens,
  ...notificationScreens,
  ...seatScreens,
  ...tripScreens,
  ...walletScreens,
};

function createNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RouteParams}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  useSessionCheck();
  // One element for the whole session, so that a change of connection does not render every screen.
  const [navigator] = useState(createNavigator);
  return (
    <ChatProvider>
      <DriverProvider>{navigator}</DriverProvider>
      <NotificationBanner />
      <OfflineTickets />
    </ChatProvider>
  );
}
