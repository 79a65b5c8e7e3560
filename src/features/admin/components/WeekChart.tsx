import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayTotals} from '@domain/callables/admin';
import type {Campus} from '@domain/documents/campus';
import {
  AppText,
  Badge,
  BarChart,
  Card,
  Column,
  ListRow,
  Row,
  SectionTitle,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';

export function WeekChart({days, campus}: {days: DayTotals[]; campus: Campus}): ReactElement {
  const {t} = useTranslation('admin');
  const {formatAmount, formatDay, formatWeekday} = useFormatters(campus);
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex]!;
  const weekFares = days.reduce((sum, day) => sum + day.rideFares + day.deliveryFares, 0);
  const describeDay = (day: DayTotals): string =>
    `${formatDay(day.dayStartAt)} · ${formatAmount(day.rideFares + day.deliveryFares)}`;
  if (weekFares === 0) {
    return (
      <Card isList>
        <ListRow icon="chart-bar" title={t('overview.week')} subtitle={t('overview.emptyWeek')} />
      </Card>
    );
  }
  return (
    <Card gap="md">
      <SectionTitle
        title={t('overview.week')}
        action={<AppText variant="section">{formatAmount(weekFares)}</AppText>}
      />
      <BarChart
        label={t('overview.week')}
        bars={days.map(day => ({
          label: formatWeekday(day.dayStartAt),
          accessibilityLabel: describeDay(day),
          segments: [
            {value: day.rideFares, tone: 'green'},
            {value: day.deliveryFares, tone: 'orange'},
          ],
        }))}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Column gap="sm" aria-live="polite">
        <AppText variant="label">{describeDay(selectedDay)}</AppText>
        <Row wrap gap="sm">
          <Badge
            tone="green"
            icon="car"
            label={t('overview.rides', {count: selectedDay.rideCount})}
          />
          <Badge
            tone="orange"
            icon="package-variant-closed"
            label={t('overview.deliveries', {count: selectedDay.deliveryCount})}
          />
        </Row>
      </Column>
    </Card>
  );
}
