import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LandmarkSummary} from '@domain/documents/campus';
import type {Trip} from '@domain/documents/trip';
import {useDependencies} from '@/di';
import {useUnreadCount} from '@/features/chat';
import {PartyRow} from '@/shared/components';
import {Button, IconButton, Row} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {WithdrawButton} from './WithdrawButton';

function getDirectionsUrl({lat, lng}: LandmarkSummary): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}

interface RequesterRowProps {
  trip: Trip;
  /** Where the directions lead. */
  landmark: LandmarkSummary;
  canWithdraw: boolean;
}

/** The rider or sender, with directions and chat. Cancel and Report are one tap further away. */
export function RequesterRow({trip, landmark, canWithdraw}: RequesterRowProps): ReactElement {
  const {t} = useTranslation('driver');
  const {system} = useDependencies();
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const booking = {refType: trip.kind, refId: trip.id};
  const count = useUnreadCount(booking);
  const buttons = (
    <Row gap="xs">
      <IconButton
        variant="filled"
        icon="navigation-variant-outline"
        label={t('stop.directions')}
        onPress={() => system.openUrl(getDirectionsUrl(landmark))}
      />
      <IconButton
        variant="filled"
        icon="chat-outline"
        label={count > 0 ? t('stop.chatUnread', {count}) : t('stop.chat')}
        badgeCount={count}
        onPress={() => navigation.navigate('Chat', {conversationId: trip.conversationId!})}
      />
      <IconButton
        variant="filled"
        icon={isExpanded ? 'chevron-up' : 'dots-horizontal'}
        label={t(isExpanded ? 'stop.fewer' : 'stop.more')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
  );
  return (
    <>
      <PartyRow party={trip.requester} trailing={buttons} />
      {isExpanded && (
        <Row gap="sm">
          {canWithdraw && <WithdrawButton trip={trip} />}
          <Button
            isCompact
            flex={1}
            variant="secondary"
            icon="flag-outline"
            label={t('stop.report')}
            onPress={() => navigation.navigate('ReportProblem', booking)}
          />
        </Row>
      )}
    </>
  );
}
