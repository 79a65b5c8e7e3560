import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocationFix, Trip} from '@domain/documents/trip';
import {MINUTE_MS, SECOND_MS} from '@domain/time';
import {estimateRemainingMs} from '@domain/tripProgress';
import {FRESH_FIX_MS} from '@domain/tripRules';
import {useAccount} from '@/shared/account';
import {Badge, Column, InlineNotice} from '@/shared/design-system';
import {useIsOnline, useNow} from '@/shared/services';
import {useTripStatusText} from '../hooks/useTripStatusText';
import {StatusHeading} from './StatusHeading';
import {StepProgress} from './StepProgress';

/** The part of the panel that changes every second. */
export function LiveStatus({trip, fix}: {trip: Trip; fix: LocationFix | null}): ReactElement {
  const {t} = useTranslation('trips');
  const {roadDistanceFactor} = useAccount().campus;
  const now = useNow(SECOND_MS);
  const isOnline = useIsOnline();
  const fixAgeMs = fix ? now - fix.recordedAt : 0;
  const isStale = fixAgeMs > FRESH_FIX_MS;
  const remainingMs = fix && !isStale ? estimateRemainingMs(trip, fix, roadDistanceFactor) : null;
  const statusText = useTripStatusText(trip, now, remainingMs);
  const ageText =
    fixAgeMs < MINUTE_MS
      ? t('staleSeconds', {count: Math.floor(fixAgeMs / (5 * SECOND_MS)) * 5})
      : t('staleMinutes', {count: Math.floor(fixAgeMs / MINUTE_MS)});
  const badges = (
    <Column gap="xs" align="flex-end">
      {remainingMs !== null && isOnline && (
        <Badge tone="green" icon="access-point" label={t('live')} />
      )}
      {trip.kind === 'delivery' && trip.urgency === 'urgent' && (
        <Badge tone="orange" label={t('urgent')} />
      )}
    </Column>
  );
  return (
    <>
      <StatusHeading {...statusText} trailing={badges} />
      <StepProgress trip={trip} fix={fix} now={now} />
      {isStale && <InlineNotice tone="yellow" icon="signal-cellular-1" text={ageText} />}
    </>
  );
}
