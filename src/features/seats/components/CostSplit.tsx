import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MinorUnits} from '@domain/money';
import {AppText, Card, DetailRow, Divider, Icon, Row} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

export function CostSplit(props: {seats: number; pricePerSeat: MinorUnits | null}): ReactElement {
  const {seats, pricePerSeat} = props;
  const {t} = useTranslation('seats');
  const {formatAmount} = useFormatters();
  const halfSeats = Math.ceil(seats / 2);
  return (
    <Card gap="sm">
      <AppText variant="section">{t('offerForm.splitTitle')}</AppText>
      <Row wrap gap="xs">
        {Array.from({length: seats}, (_, index) => (
          <Icon key={index} name="seat-passenger" color="blue" />
        ))}
      </Row>
      {pricePerSeat === null ? (
        <AppText variant="caption">{t('offerForm.splitHint')}</AppText>
      ) : (
        <>
          <DetailRow label={t('offerForm.splitOne')} value={formatAmount(pricePerSeat)} />
          {seats > 2 && (
            <DetailRow
              label={t('offerForm.splitHalf', {booked: halfSeats, total: seats})}
              value={formatAmount(pricePerSeat * halfSeats)}
            />
          )}
          <Divider />
          <DetailRow
            isTotal
            label={t('offerForm.splitFull')}
            value={formatAmount(pricePerSeat * seats)}
          />
          <AppText variant="caption">{t('offerForm.splitNote')}</AppText>
        </>
      )}
    </Card>
  );
}
