import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocationFix, Trip} from '@domain/documents/trip';
import type {EpochMs} from '@domain/time';
import {getRouteFraction, isParcelReturning} from '@domain/tripProgress';
import {REQUEST_TIMEOUT_MS} from '@domain/tripRules';
import {AppText, Column, ProgressBar, Row} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

type StepName =
  | 'requested'
  | 'accepted'
  | 'onTheWay'
  | 'arrived'
  | 'riding'
  | 'pickedUp'
  | 'delivered'
  | 'returned';

function listSteps(trip: Trip): [name: StepName, reachedAt: EpochMs | null][] {
  const {requestedAt, acceptedAt, arrivedAt, startedAt, endedAt} = trip;
  return trip.kind === 'ride'
    ? [
        ['requested', requestedAt],
        ['onTheWay', acceptedAt],
        ['arrived', arrivedAt],
        ['riding', startedAt],
      ]
    : [
        ['requested', requestedAt],
        ['accepted', acceptedAt],
        ['pickedUp', startedAt],
        [isParcelReturning(trip) ? 'returned' : 'delivered', endedAt],
      ];
}

function getCurrentStepFraction(trip: Trip, fix: LocationFix | null, now: EpochMs): number {
  if (trip.state === 'requested') {
    return (now - trip.requestedAt) / REQUEST_TIMEOUT_MS;
  }
  if (trip.state === 'in_progress' && fix) {
    const fraction = getRouteFraction(trip, fix);
    return isParcelReturning(trip) ? 1 - fraction : fraction;
  }
  return 0.5;
}

interface StepProgressProps {
  trip: Trip;
  fix: LocationFix | null;
  now: EpochMs;
}

/** The timeline of an active trip: one bar per step, with the time at which it began. */
export function StepProgress({trip, fix, now}: StepProgressProps): ReactElement {
  const {t} = useTranslation('trips');
  const {formatTime} = useFormatters();
  const steps = listSteps(trip);
  const currentIndex = steps.filter(([, reachedAt]) => reachedAt !== null).length - 1;
  const currentFraction = Math.max(0.08, getCurrentStepFraction(trip, fix, now));
  return (
    <Row gap="xs" align="flex-start">
      {steps.map(([name, reachedAt], index) => (
        <Column key={name} accessible fill gap="xs">
          <ProgressBar
            fraction={index === currentIndex ? currentFraction : Number(index < currentIndex)}
          />
          <Column>
            <AppText variant={index === currentIndex ? 'badge' : 'small'}>
              {t(`steps.${name}`)}
            </AppText>
            {reachedAt !== null && <AppText variant="small">{formatTime(reachedAt)}</AppText>}
          </Column>
        </Column>
      ))}
    </Row>
  );
}
