import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RouteStop} from '@domain/documents/trip';
import {useUnreadCount} from '@/features/chat';
import {EndpointDot} from '@/shared/components';
import {
  AppText,
  Column,
  CountBadge,
  createThemedStyles,
  Divider,
  radii,
  Row,
  SectionTitle,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import {getStopKey} from '../../data/tripSteps';
import {useStopTrip} from '../../hooks/useStopTrip';
import {StopAction} from './StopAction';

interface StopRowProps {
  stop: RouteStop;
  number: number;
  isSelected: boolean;
  onSelect(): void;
}

function StopRow({stop, number, isSelected, onSelect}: StopRowProps): ReactElement {
  const {t} = useTranslation('driver');
  const styles = useStyles();
  const {resource, title, task, refusal} = useStopTrip(stop);
  const unreadCount = useUnreadCount({refType: stop.tripKind, refId: stop.tripId});
  const description = [title, resource.data?.requester.name].filter(Boolean).join(' · ');
  const tone = stop.action === 'pickup' ? 'green' : 'blue';
  const isNextOfTrip = task !== 'later';
  return (
    <Row gap="sm">
      <Touchable
        aria-label={t('stop.show', {number, description, landmark: stop.landmark.name})}
        onPress={onSelect}
        style={styles.target}>
        <View style={[styles.number, styles[stop.action], isSelected && styles.selectedNumber]}>
          <AppText allowFontScaling={false} variant="label" color={isSelected ? 'onPrimary' : tone}>
            {number}
          </AppText>
        </View>
        <Column fill>
          <AppText variant="rowTitle">{stop.landmark.name}</AppText>
          <AppText variant="caption">{description}</AppText>
          {refusal && isNextOfTrip && !isSelected && (
            <AppText variant="caption" color="red">
              {t('stop.refused')}
            </AppText>
          )}
        </Column>
        {unreadCount > 0 && isNextOfTrip && !isSelected && <CountBadge count={unreadCount} />}
      </Touchable>
      {!isSelected && <StopAction isInList stop={stop} />}
    </Row>
  );
}

interface StopListProps {
  stops: RouteStop[];
  selectedStop: RouteStop;
  onSelect(stop: RouteStop): void;
}

/** A pooled route in driving order. The selected stop's action is the screen's primary button. */
export function StopList({stops, selectedStop, onSelect}: StopListProps): ReactElement | null {
  const {t} = useTranslation('driver');
  const lastStop = stops.at(-1)!;
  if (stops.every(stop => stop.tripId === lastStop.tripId)) {
    return lastStop === selectedStop ? null : (
      <Row gap="sm">
        <EndpointDot endpoint="dropoff" />
        <AppText fill variant="label">
          {t('stop.then', {landmark: lastStop.landmark.name})}
        </AppText>
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Divider />
      <SectionTitle title={t('stop.listTitle')} />
      {stops.map((stop, index) => (
        <StopRow
          key={getStopKey(stop)}
          stop={stop}
          number={index + 1}
          isSelected={stop === selectedStop}
          onSelect={() => onSelect(stop)}
        />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(palette => ({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pickup: {backgroundColor: palette.tones.green.tint},
  dropoff: {backgroundColor: palette.tones.blue.tint},
  selectedNumber: {backgroundColor: palette.primary},
}));
