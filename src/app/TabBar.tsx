import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {DriverStopPill} from '@/features/driver';
import {ActiveTripPills} from '@/features/trips';
import {
  AppText,
  createThemedStyles,
  Icon,
  Row,
  sizes,
  Touchable,
  type IconName,
} from '@/shared/design-system';
import type {TabRoutes} from '@/shared/navigation';

const TAB_ICONS: Record<keyof TabRoutes, [selected: IconName, unselected: IconName]> = {
  Home: ['home', 'home-outline'],
  Activity: ['history', 'history'],
  Drive: ['steering', 'steering'],
  Earnings: ['chart-box', 'chart-box-outline'],
  Wallet: ['wallet', 'wallet-outline'],
  Account: ['account', 'account-outline'],
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <ActiveTripPills />
      {state.routes[state.index]?.name !== 'Drive' && <DriverStopPill />}
      <Row role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? 'green' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon name={TAB_ICONS[name][isSelected ? 0 : 1]} size={26} color={color} />
              <AppText variant={isSelected ? 'badge' : 'small'} color={color} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {backgroundColor: palette.card},
  tabs: {borderTopWidth: 1, borderColor: palette.border},
  tab: {flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2},
}));
