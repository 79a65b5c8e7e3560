import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAverageRating} from '@domain/documents/user';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {
  AppText,
  Column,
  createThemedStyles,
  elevations,
  ErrorNotice,
  Icon,
  InlineNotice,
  radii,
  Row,
  space,
  Star,
  Toggle,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useIsOnline} from '@/shared/services';
import {useObservable} from '@/shared/state/ObservableValue';
import {useDriverSession} from '../data/driverSession';
import {getEarningsTotal, useTodayEarnings} from '../hooks/useEarnings';
import type {OnlineSwitch} from '../hooks/useOnlineSwitch';

const MISSING_VALUE = '–';

function Figure(props: {label: string; value: string; hasStar?: boolean}): ReactElement {
  return (
    <Column accessible style={useStyles().figure}>
      <Row gap="xs">
        <AppText variant="headline">{props.value}</AppText>
        {props.hasStar && <Star isFilled size={18} />}
      </Row>
      <AppText variant="caption">{props.label}</AppText>
    </Column>
  );
}

function TodayFigures(): ReactElement {
  const {t} = useTranslation(['driver', 'common']);
  const {formatAmount} = useFormatters();
  const today = useTodayEarnings();
  const rating = getAverageRating(useAccount().user.driverRating);
  return (
    <Row wrap gap="md">
      <Figure
        label={t('status.today')}
        value={today ? formatAmount(getEarningsTotal(today)) : MISSING_VALUE}
      />
      <Figure label={t('status.trips')} value={today ? String(today.tripCount) : MISSING_VALUE} />
      <Figure
        label={t('status.rating')}
        value={rating?.toFixed(1) ?? t('common:rating.new')}
        hasStar={rating !== null}
      />
    </Row>
  );
}

export function LocationNotice({onlineSwitch}: {onlineSwitch: OnlineSwitch}): ReactElement | null {
  const {t} = useTranslation(['driver', 'common']);
  const {system} = useDependencies();
  const isLost = useObservable(useDriverSession().publisher.isLocationLost);
  const problem = isLost ? 'lost' : onlineSwitch.locationProblem;
  if (problem === null) {
    return null;
  }
  const action =
    problem === 'blocked' || problem === 'lost'
      ? {label: t('common:openSettings'), onPress: system.openSettings}
      : {label: t('common:retry'), onPress: () => onlineSwitch.setOn(true)};
  return (
    <InlineNotice
      tone="red"
      icon="crosshairs-off"
      text={t(`location.${problem}`)}
      action={action}
    />
  );
}

/** The online switch, the reason when it refuses, and today's figures. */
export function StatusCard({onlineSwitch}: {onlineSwitch: OnlineSwitch}): ReactElement {
  const {isOn, isPending, disabledReason, error, setOn} = onlineSwitch;
  const {t} = useTranslation('driver');
  const styles = useStyles();
  const hasFigures = onlineSwitch.blocker === null && onlineSwitch.locationProblem === null;
  const onlineTitle = t(useIsOnline() ? 'status.online' : 'status.noSignal');
  const settledTitle = isOn ? onlineTitle : t('status.offline');
  const pendingTitle = t(isOn ? 'status.goingOffline' : 'status.goingOnline');
  return (
    <Column gap="xs" style={[styles.card, hasFigures && styles.cardWithFigures]}>
      <Row gap="sm">
        <Icon
          name={isOn ? 'circle' : 'circle-outline'}
          size={12}
          color={isOn ? 'green' : 'muted'}
        />
        <Column fill>
          <AppText role="heading" aria-live="polite" variant="cardTitle">
            {isPending ? pendingTitle : settledTitle}
          </AppText>
          {disabledReason !== undefined && <AppText variant="caption">{disabledReason}</AppText>}
        </Column>
        <Toggle
          label={t('status.switchLabel')}
          isOn={isOn}
          isDisabled={isPending || disabledReason !== undefined}
          onChange={setOn}
        />
      </Row>
      <LocationNotice onlineSwitch={onlineSwitch} />
      <ErrorNotice error={error} />
      {hasFigures && <TodayFigures />}
    </Column>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: elevations.floating,
  },
  cardWithFigures: {paddingBottom: space.md},
  figure: {flexGrow: 1},
}));
