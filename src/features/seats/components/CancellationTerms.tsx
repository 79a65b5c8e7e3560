import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure} from '@domain/documents/seats';
import {getFreeCancellationEnd} from '@domain/seatRules';
import type {EpochMs} from '@domain/time';
import {InlineNotice} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useDeadlineText} from '../hooks/useDeadlineText';

export function CancellationTerms(props: {departure: Departure; now: EpochMs}): ReactElement {
  const {departure, now} = props;
  const {t} = useTranslation('seats');
  const formatters = useFormatters();
  const formatDeadline = useDeadlineText(formatters);
  const freeUntil = getFreeCancellationEnd(departure);
  const isFree = now < freeUntil;
  const values = {
    time: formatDeadline(freeUntil),
    fee: formatters.formatAmount(departure.tariff.cancellationFee),
  };
  const terms =
    departure.kind === 'shuttle'
      ? t(isFree ? 'terms.shuttleFree' : 'terms.shuttleFinal', values)
      : t(isFree ? 'terms.offerFree' : 'terms.offerFee', values);
  return (
    <InlineNotice
      icon="shield-check-outline"
      title={t('terms.title')}
      text={`${terms} ${t('terms.always')}`}
    />
  );
}
