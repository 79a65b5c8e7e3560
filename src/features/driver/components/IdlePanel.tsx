import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DrivingBlocker} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Button,
  Column,
  Divider,
  IconTile,
  InlineNotice,
  ListRow,
  Row,
  SubmitButton,
  type IconName,
  type Tone,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {useIsOnline} from '@/shared/services';
import {useOpenRequests} from '../hooks/useOfferSource';
import type {OnlineSwitch} from '../hooks/useOnlineSwitch';

const BLOCKER_STYLES: Record<DrivingBlocker, {icon: IconName; tone: Tone}> = {
  applicationPending: {icon: 'clock-outline', tone: 'yellow'},
  applicationRejected: {icon: 'file-alert-outline', tone: 'red'},
  notApplied: {icon: 'file-document-edit-outline', tone: 'blue'},
  idNotVerified: {icon: 'card-account-details-outline', tone: 'yellow'},
  suspended: {icon: 'cancel', tone: 'red'},
};

function PanelHeading(props: {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}): ReactElement {
  return (
    <Row gap="md">
      <IconTile name={props.icon} tone={props.tone} size={52} />
      <Column fill>
        <AppText role="heading" variant="cardTitle">
          {props.title}
        </AppText>
        <AppText>{props.body}</AppText>
      </Column>
    </Row>
  );
}

function BlockerExplanation({blocker}: {blocker: DrivingBlocker}): ReactElement {
  const {t} = useTranslation('driver');
  const {suspensionReason: reason} = useAccount().user;
  return (
    <>
      <PanelHeading
        {...BLOCKER_STYLES[blocker]}
        title={t(`blocker.${blocker}.title`)}
        body={t(`blocker.${blocker}.body`)}
      />
      {blocker === 'suspended' && !!reason && <InlineNotice text={t('blocker.reason', {reason})} />}
    </>
  );
}

/** The panel of a driver who has no stop and no request. */
export function IdlePanel({onlineSwitch}: {onlineSwitch: OnlineSwitch}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const navigation = useAppNavigation();
  const {campus} = useAccount();
  const hasConnection = useIsOnline();
  const requests = useOpenRequests();
  if (onlineSwitch.blocker !== null) {
    return <BlockerExplanation blocker={onlineSwitch.blocker} />;
  }
  const onlineState = hasConnection ? 'online' : 'noSignal';
  const state = onlineSwitch.isOn ? onlineState : 'offline';
  return (
    <>
      <PanelHeading
        icon={({offline: 'steering', online: 'radar', noSignal: 'wifi-off'} as const)[state]}
        tone={state === 'online' ? 'green' : 'neutral'}
        title={t(`idle.${state}Title`)}
        body={t(`idle.${state}Body`, {campus: campus.shortName})}
      />
      {requests.error && (
        <InlineNotice
          tone="red"
          text={t('idle.requestsFailed')}
          action={{label: t('common:retry'), onPress: requests.retry}}
        />
      )}
      <Column>
        <Divider />
        <ListRow
          icon="bus-side"
          tone="blue"
          title={t('idle.departures')}
          subtitle={t('idle.departuresHint')}
          onPress={() => navigation.navigate('DriverDepartures')}
        />
      </Column>
    </>
  );
}

/** The primary action under `IdlePanel` while the driver is not online. */
export function IdleAction({onlineSwitch}: {onlineSwitch: OnlineSwitch}): ReactElement {
  const {t} = useTranslation('driver');
  const navigation = useAppNavigation();
  return onlineSwitch.blocker === null ? (
    <SubmitButton
      label={t('idle.goOnline')}
      isPending={onlineSwitch.isPending}
      onPress={() => onlineSwitch.setOn(true)}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('blocker.viewApplication')}
      onPress={() => navigation.navigate('DriverApplication')}
    />
  );
}
