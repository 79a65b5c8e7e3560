import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trip} from '@domain/documents/trip';
import {useUnreadCount} from '@/features/chat';
import {Button, Column, CountBadge} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';

const BADGE_STYLE = {position: 'absolute', top: -4, right: -2, pointerEvents: 'none'} as const;

export function TripChatButton({trip}: {trip: Trip}): ReactElement | null {
  const {t} = useTranslation('trips');
  const navigation = useAppNavigation();
  const count = useUnreadCount({refType: trip.kind, refId: trip.id});
  const {conversationId} = trip;
  return conversationId === null ? null : (
    <Column fill>
      <Button
        isCompact
        variant="secondary"
        icon="message-text-outline"
        label={t('chat')}
        accessibilityLabel={count > 0 ? t('chatUnread', {count}) : undefined}
        onPress={() => navigation.navigate('Chat', {conversationId})}
      />
      {count > 0 && (
        <View style={BADGE_STYLE}>
          <CountBadge count={count} />
        </View>
      )}
    </Column>
  );
}

/** Opens a new report, or the trip's case when `isCaseShown` and it has one. */
export function TripReportButton({
  trip,
  isCaseShown,
}: {
  trip: Trip;
  isCaseShown?: boolean;
}): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const disputeId = isCaseShown ? trip.disputeId : null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="flag-outline"
      label={t(disputeId ? 'viewReport' : 'common:reportProblem')}
      onPress={() =>
        disputeId
          ? navigation.navigate('Dispute', {disputeId})
          : navigation.navigate('ReportProblem', {refType: trip.kind, refId: trip.id})
      }
    />
  );
}
