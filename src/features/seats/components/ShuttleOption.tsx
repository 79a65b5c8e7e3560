import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Shuttle} from '@domain/documents/seats';
import {getBookedSeatCount, getEffectiveState, isOnSale} from '@domain/seatRules';
import type {EpochMs} from '@domain/time';
import {AppText, Badge, OptionCard, ProgressBar, Row} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useMinimumText} from '../hooks/useMinimumText';
import {DepartureStateBadge} from './DepartureBadges';

interface ShuttleOptionProps {
  shuttle: Shuttle;
  eventStartsAt: EpochMs;
  now: EpochMs;
  isSelected: boolean;
  onPress: () => void;
}

export function ShuttleOption(props: ShuttleOptionProps): ReactElement {
  const {shuttle, eventStartsAt, now, isSelected, onPress} = props;
  const {t} = useTranslation('seats');
  const formatters = useFormatters();
  const {formatAmount, formatDay, formatTime, formatDayAndTime} = formatters;
  const describeMinimum = useMinimumText(formatters);
  const {departAt, seatsLeft, cancelReason} = shuttle;
  const isOnEventDay = formatDay(departAt) === formatDay(eventStartsAt);
  const time = isOnEventDay ? formatTime(departAt) : formatDayAndTime(departAt);
  const title = t('shuttle.title', {time, landmark: shuttle.origin});

  if (!isOnSale(shuttle, now)) {
    const isPaused = shuttle.isActive && shuttle.driverId === null;
    const pauseText = t(isPaused ? 'shuttle.awaitingDriver' : 'shuttle.closed');
    return (
      <OptionCard
        isDisabled
        title={title}
        subtitle={cancelReason ? t(`endReason.${cancelReason}`) : pauseText}
        trailing={<DepartureStateBadge departure={shuttle} />}
        isSelected={false}
        onPress={onPress}
      />
    );
  }
  const isOpen = getEffectiveState(shuttle, now) === 'open';
  return (
    <OptionCard
      title={title}
      subtitle={seatsLeft > 0 ? t('seatsLeft', {count: seatsLeft}) : t('noSeatsLeft')}
      trailing={formatAmount(shuttle.pricePerSeat)}
      isDisabled={seatsLeft === 0}
      isSelected={isSelected}
      onPress={onPress}>
      {isOpen ? (
        <>
          <ProgressBar fraction={getBookedSeatCount(shuttle) / shuttle.minSeats} />
          <AppText variant="caption">{describeMinimum(shuttle)}</AppText>
        </>
      ) : (
        <Row>
          <Badge tone="green" icon="check-circle" label={t('state.confirmed')} />
        </Row>
      )}
    </OptionCard>
  );
}
