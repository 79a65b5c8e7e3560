import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {InboxNotification} from '@domain/documents/notification';
import {AppText, Badge, Column, IconTile, Row, space, Touchable} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useOpenTarget} from '../hooks/useInbox';
import {getTargetStyle} from '../notificationTargets';

export function NotificationRow(props: {
  notification: InboxNotification;
  isNew: boolean;
}): ReactElement {
  const {title, body, target, createdAt} = props.notification;
  const {t} = useTranslation('notifications');
  const {formatDayAndTime} = useFormatters();
  const openTarget = useOpenTarget();
  return (
    <Touchable onPress={() => openTarget(target)} style={styles.row}>
      <IconTile {...getTargetStyle(target)} />
      <Column fill style={styles.texts}>
        <Row gap="sm" align="flex-start">
          <AppText fill variant="rowTitle">
            {title}
          </AppText>
          {props.isNew && <Badge tone="green" label={t('new')} />}
        </Row>
        <AppText>{body}</AppText>
        <AppText variant="small">{formatDayAndTime(createdAt)}</AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md, paddingVertical: space.md},
  texts: {gap: 2},
});
