import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DailyEarnings} from '@domain/documents/booking';
import {AppText, brandColors, Column, Gradient, radii, Row, space} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {getEarningsTotal} from '../../hooks/useEarnings';

export function TodayCard({today}: {today: DailyEarnings}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount} = useFormatters();
  const amounts = [
    ['wallet', today.walletAmount],
    ['cash', today.cashAmount],
  ] as const;
  return (
    <Column gap="md" style={styles.card}>
      <Gradient name="green" />
      <Column accessible>
        <AppText variant="label" style={styles.caption}>
          {`${t('earnings.today')} · ${t('earnings.trips', {count: today.tripCount})}`}
        </AppText>
        <AppText variant="amount" color="onPrimary">
          {formatAmount(getEarningsTotal(today))}
        </AppText>
      </Column>
      <Row gap="sm">
        {amounts.map(([method, amount]) => (
          <Column key={method} accessible fill style={styles.tile}>
            <AppText variant="caption" style={styles.caption}>
              {t(`common:paymentMethod.${method}`)}
            </AppText>
            <AppText variant="cardTitle" color="onPrimary">
              {formatAmount(amount)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.lg, borderRadius: radii.panel, overflow: 'hidden'},
  caption: {color: brandColors.mint},
  tile: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: brandColors.shade,
  },
});
