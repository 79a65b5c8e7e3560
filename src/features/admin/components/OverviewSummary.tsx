import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CampusOverview} from '@domain/callables/admin';
import type {Campus} from '@domain/documents/campus';
import {AppText, brandColors, Column, Gradient, radii, Row, space} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

function Figure({label, value}: {label: string; value: string | number}): ReactElement {
  return (
    <Column accessible style={styles.figure}>
      <AppText variant="cardTitle" color="onPrimary">
        {value}
      </AppText>
      <AppText variant="small" style={styles.secondaryText}>
        {label}
      </AppText>
    </Column>
  );
}

export function OverviewSummary(props: {overview: CampusOverview; campus: Campus}): ReactElement {
  const {overview, campus} = props;
  const {t} = useTranslation('admin');
  const {formatAmount} = useFormatters(campus);
  const today = overview.days.at(-1)!;
  return (
    <Column gap="md" style={styles.card}>
      <Gradient name="green" />
      <Column>
        <AppText variant="label" style={styles.secondaryText}>
          {t('overview.faresToday')}
        </AppText>
        <AppText variant="amount" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(today.rideFares + today.deliveryFares)}
        </AppText>
        <AppText style={styles.secondaryText}>
          {t('overview.completedTrips', {count: today.rideCount + today.deliveryCount})}
        </AppText>
      </Column>
      <Row wrap gap="md" align="flex-start" style={styles.figures}>
        <Figure label={t('overview.activeTrips')} value={overview.activeTripCount} />
        <Figure label={t('overview.driversOnline')} value={overview.onlineDriverCount} />
        <Figure label={t('overview.escrow')} value={formatAmount(overview.escrowAmount)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.xl, borderRadius: radii.panel, overflow: 'hidden'},
  figures: {padding: space.md, borderRadius: radii.card, backgroundColor: brandColors.shade},
  figure: {flexGrow: 1},
  secondaryText: {color: brandColors.mint},
});
