import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OyenkoError} from '@domain/errors';
import {
  AppText,
  Button,
  Column,
  Icon,
  Row,
  type ColorName,
  type IconName,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useOutbox} from '../ChatProvider';
import type {OutboxEntry} from '../data/MessageOutbox';
import type {ThreadItem} from '../data/threadItems';

type OwnStatus = Exclude<ThreadItem['status'], 'received'>;

const STATUS_ICONS: Record<OwnStatus, {name: IconName; color: ColorName}> = {
  queued: {name: 'clock-outline', color: 'muted'},
  sent: {name: 'check', color: 'muted'},
  read: {name: 'check-all', color: 'blue'},
  refused: {name: 'alert-circle-outline', color: 'red'},
};

/** The time of a message and, for the user's own, its tick. */
export function DeliveryStatus({item: {status, sentAt}}: {item: ThreadItem}): ReactElement {
  const {t} = useTranslation('chat');
  const time = useFormatters().formatTime(sentAt);
  if (status === 'received') {
    return <AppText variant="small">{time}</AppText>;
  }
  const label = t(`status.${status}`);
  const isDelivered = status === 'sent' || status === 'read';
  return (
    <Row gap="xs">
      <AppText variant="small" color={status === 'refused' ? 'red' : 'muted'}>
        {isDelivered ? time : label}
      </AppText>
      <View accessible={isDelivered} aria-hidden={!isDelivered} role="img" aria-label={label}>
        <Icon {...STATUS_ICONS[status]} size={16} />
      </View>
    </Row>
  );
}

export function RefusalNotice({entry}: {entry: OutboxEntry}): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const outbox = useOutbox();
  const {refusal} = entry;
  const reason = useErrorText(
    refusal && new OyenkoError(refusal.code, `Message ${entry.id} was refused.`, refusal.details),
  );
  return (
    <Column gap="sm" align="flex-end" style={styles.refusal}>
      <AppText role="alert" variant="caption" color="red" align="right">
        {reason}
      </AppText>
      <Row gap="sm">
        <Button
          isCompact
          variant="secondaryDanger"
          label={t('delete')}
          onPress={() => outbox.remove(entry.id)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:retry')}
          onPress={() => outbox.retry(entry)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({refusal: {maxWidth: '80%'}});
