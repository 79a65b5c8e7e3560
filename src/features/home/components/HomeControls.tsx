import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ModeSwitchPill} from '@/features/driver';
import {NotificationBell} from '@/features/notifications';
import {useAccount, useWallet} from '@/shared/account';
import {FloatingPill, Row} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {MapControls} from '@/shared/map';
import {useAppNavigation} from '@/shared/navigation';

export function HomeControls(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const {user, campus} = useAccount();
  const wallet = useWallet().data;
  const balance = wallet ? formatAmount(wallet.available) : undefined;
  return (
    <MapControls>
      {user.driverStatus === 'approved' ? (
        <ModeSwitchPill />
      ) : (
        <FloatingPill icon="school" iconColor="green" label={campus.shortName} />
      )}
      <Row gap="sm">
        <FloatingPill
          icon="wallet-outline"
          label={balance ?? t('wallet')}
          accessibilityLabel={balance && t('walletBalance', {balance})}
          onPress={() => navigation.navigate('Tabs', {screen: 'Wallet'})}
        />
        <NotificationBell />
      </Row>
    </MapControls>
  );
}
