import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DailyEarnings} from '@domain/documents/booking';
import {useAccount} from '@/shared/account';
import {
  AppText,
  BarChart,
  Card,
  CardsSkeleton,
  Column,
  DetailRow,
  Divider,
  Icon,
  IconButton,
  ResourceView,
  Row,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {getEarningsTotal, useWeekEarnings} from '../../hooks/useEarnings';

const SERIES = [
  {method: 'wallet', field: 'walletAmount', tone: 'green'},
  {method: 'cash', field: 'cashAmount', tone: 'blue'},
] as const;

function sumDays(days: DailyEarnings[], getValue: (day: DailyEarnings) => number): number {
  return days.reduce((sum, day) => sum + getValue(day), 0);
}

function WeekChart({days, todayIndex}: {days: DailyEarnings[]; todayIndex: number}): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount, formatDay, formatWeekday} = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const selectedDay = days[selectedIndex]!;
  const bars = days.map(day => ({
    label: formatWeekday(day.dayStartAt),
    accessibilityLabel: t('earnings.barLabel', {
      day: formatDay(day.dayStartAt),
      amount: formatAmount(getEarningsTotal(day)),
    }),
    segments: SERIES.map(({field, tone}) => ({value: day[field], tone})),
  }));
  return (
    <>
      <Row wrap gap="lg">
        {SERIES.map(({method, field, tone}) => (
          <Row key={method} gap="xs">
            <Icon name="circle" size={10} color={tone} />
            <AppText>
              {`${t(`common:paymentMethod.${method}`)} ${formatAmount(sumDays(days, day => day[field]))}`}
            </AppText>
          </Row>
        ))}
      </Row>
      <BarChart
        label={t('earnings.chartLabel')}
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      <DetailRow
        label={`${formatDay(selectedDay.dayStartAt)} · ${t('earnings.trips', {count: selectedDay.tripCount})}`}
        value={formatAmount(getEarningsTotal(selectedDay))}
      />
    </>
  );
}

export function WeekCard(): ReactElement {
  const {t} = useTranslation('driver');
  const {formatAmount, formatDate} = useFormatters();
  const {createdAt} = useAccount().user;
  const [weeksAgo, setWeeksAgo] = useState(0);
  const {resource, weekStartAt, todayIndex} = useWeekEarnings(weeksAgo);
  const title =
    [t('earnings.thisWeek'), t('earnings.lastWeek')][weeksAgo] ??
    t('earnings.weekFrom', {date: formatDate(weekStartAt)});
  return (
    <Card gap="md">
      <Row>
        <Column fill>
          <AppText role="heading" variant="label" color="body">
            {title}
          </AppText>
          <AppText variant="headline">
            {resource.data ? formatAmount(sumDays(resource.data, getEarningsTotal)) : '–'}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-left"
          label={t('earnings.previousWeek')}
          isDisabled={weekStartAt <= createdAt}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('earnings.nextWeek')}
          isDisabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      <ResourceView resource={resource} skeleton={<CardsSkeleton heights={[212]} />}>
        {days => <WeekChart days={days} todayIndex={todayIndex} />}
      </ResourceView>
    </Card>
  );
}
