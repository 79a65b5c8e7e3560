import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriverStatus} from '@domain/documents/user';
import {useModeSwitch} from '@/features/driver';
import {useAccount} from '@/shared/account';
import {Badge, ErrorNotice, ListRow, type Tone} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {MenuSection} from './MenuSection';

const STATUS_TONES: Record<Exclude<DriverStatus, 'none'>, Tone> = {
  pending: 'yellow',
  approved: 'green',
  rejected: 'red',
  suspended: 'red',
};

export function DrivingSection(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const {driverStatus} = useAccount().user;
  const modeSwitch = useModeSwitch();
  const hasApplied = driverStatus !== 'none';
  return (
    <MenuSection title={t('sections.driving')}>
      {modeSwitch.isAvailable && (
        <>
          <ListRow
            icon="swap-horizontal"
            tone="green"
            title={t('menu.switchMode', {mode: modeSwitch.label})}
            subtitle={modeSwitch.isPending ? t('menu.switching') : undefined}
            onPress={modeSwitch.run}
          />
          <ErrorNotice error={modeSwitch.error} />
        </>
      )}
      <ListRow
        icon="steering"
        tone="green"
        title={t(hasApplied ? 'application.title' : 'menu.becomeDriver')}
        subtitle={hasApplied ? undefined : t('menu.becomeDriverDetail')}
        trailing={
          hasApplied ? (
            <Badge
              label={t(`application.status.${driverStatus}`)}
              tone={STATUS_TONES[driverStatus]}
            />
          ) : undefined
        }
        onPress={() => navigation.navigate('DriverApplication')}
      />
      {/* A suspended driver still has to complete a journey that has departed. */}
      {(driverStatus === 'approved' || driverStatus === 'suspended') && (
        <ListRow
          icon="bus-side"
          tone="blue"
          title={t('menu.departures')}
          onPress={() => navigation.navigate('DriverDepartures')}
        />
      )}
    </MenuSection>
  );
}
