import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure, DepartureState} from '@domain/documents/seats';
import {Badge, type Tone} from '@/shared/design-system';

const LOW_SEAT_COUNT = 2;

const STATE_TONES: Record<DepartureState, Tone> = {
  open: 'blue',
  full: 'green',
  confirmed: 'green',
  departed: 'orange',
  completed: 'neutral',
  cancelled: 'red',
};

export function SeatsLeftBadge({seatsLeft}: {seatsLeft: number}): ReactElement {
  const {t} = useTranslation('seats');
  if (seatsLeft === 0) {
    return <Badge tone="neutral" label={t('state.full')} />;
  }
  const tone = seatsLeft <= LOW_SEAT_COUNT ? 'orange' : 'green';
  return <Badge tone={tone} label={t('seatsLeft', {count: seatsLeft})} />;
}

export function DepartureStateBadge({departure}: {departure: Departure}): ReactElement {
  const {t} = useTranslation('seats');
  if (departure.cancelReason === 'completionTimeout') {
    return <Badge tone="yellow" label={t('state.underReview')} />;
  }
  if (departure.isActive && departure.driverId === null) {
    return <Badge tone="orange" label={t('state.needsDriver')} />;
  }
  return <Badge tone={STATE_TONES[departure.state]} label={t(`state.${departure.state}`)} />;
}
