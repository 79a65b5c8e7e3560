import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UserAccount, Vehicle} from '@domain/documents/user';
import {getDrivingBlocker} from '@domain/tripRules';
import {useModeSwitch} from '@/features/driver';
import {useAccount} from '@/shared/account';
import {PlateTag, VEHICLE_ICONS} from '@/shared/components';
import {
  Button,
  Card,
  EmptyState,
  InlineNotice,
  ListRow,
  Screen,
  SubmitButton,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {VehiclePhotos} from './VehiclePhotos';

const STATE_ARTWORK = {
  pending: {icon: 'clipboard-text-clock-outline', tone: 'yellow'},
  approved: {icon: 'check-decagram', tone: 'green'},
  idNotVerified: {icon: 'card-account-details-outline', tone: 'yellow'},
  suspended: {icon: 'steering-off', tone: 'red'},
} as const;

function getApplicationState(user: UserAccount): keyof typeof STATE_ARTWORK {
  const blocker = getDrivingBlocker(user);
  if (blocker === 'suspended' || blocker === 'idNotVerified') {
    return blocker;
  }
  return blocker === null ? 'approved' : 'pending';
}

function VehicleCard({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {type, colour, make, seats} = vehicle;
  return (
    <Card gap="sm">
      <ListRow
        icon={VEHICLE_ICONS[type]}
        tone="green"
        title={t('application.vehicleName', {colour, make})}
        subtitle={`${t(`common:vehicleType.${type}`)} · ${t('common:seats', {count: seats})}`}
        trailing={<PlateTag plate={vehicle.plate} />}
      />
      <VehiclePhotos vehicle={vehicle} />
    </Card>
  );
}

function StartDrivingButton(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const isDriverMode = useAccount().user.mode === 'driver';
  const modeSwitch = useModeSwitch();
  const [isStarting, setIsStarting] = useState(false);
  // The Drive tab exists only once the user document shows the new mode.
  useEffect(() => {
    if (isStarting && isDriverMode) {
      navigation.popTo('Tabs', {screen: 'Drive'});
    }
  }, [isStarting, isDriverMode, navigation]);
  return (
    <SubmitButton
      label={
        isDriverMode
          ? t('application.startDriving')
          : t('menu.switchMode', {mode: modeSwitch.label})
      }
      error={modeSwitch.error}
      isPending={modeSwitch.isPending || isStarting}
      onPress={async () => setIsStarting(isDriverMode || (await modeSwitch.run()))}
    />
  );
}

export function ApplicationStatus(props: {vehicle: Vehicle; onEdit: () => void}): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const {user} = useAccount();
  const state = getApplicationState(user);
  const footers = {
    pending: <Button variant="secondary" label={t('application.edit')} onPress={props.onEdit} />,
    approved: <StartDrivingButton />,
    idNotVerified: (
      <Button label={t('application.idAction')} onPress={() => navigation.navigate('CampusId')} />
    ),
    suspended: null,
  };
  return (
    <Screen title={t('application.title')} footer={footers[state]}>
      <EmptyState
        {...STATE_ARTWORK[state]}
        title={t(`application.state.${state}.title`)}
        body={t(`application.state.${state}.body`)}
      />
      {state === 'suspended' && user.suspensionReason !== null && (
        <InlineNotice tone="red" text={t('suspended.reason', {reason: user.suspensionReason})} />
      )}
      <VehicleCard vehicle={props.vehicle} />
    </Screen>
  );
}
