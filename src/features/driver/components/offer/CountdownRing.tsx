import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {OFFER_DURATION_MS} from '@domain/dispatch';
import {SECOND_MS, type EpochMs} from '@domain/time';
import {AppText, usePalette} from '@/shared/design-system';
import {useNow, useServices} from '@/shared/services';

const SIZE = 64;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const WARNING_SECOND_COUNT = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CountdownRing({endsAt}: {endsAt: EpochMs}): ReactElement {
  const {t} = useTranslation('driver');
  const {border, tones} = usePalette();
  const {clock} = useServices();
  const secondCount = Math.max(0, Math.round((endsAt - useNow(SECOND_MS)) / SECOND_MS));
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    const duration = Math.max(0, endsAt - clock.now());
    elapsedFraction.set(1 - duration / OFFER_DURATION_MS);
    // The ring is a timer; reduced motion would show it as already empty.
    const timing = {duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never};
    elapsedFraction.set(withTiming(1, timing));
  }, [clock, endsAt, elapsedFraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: elapsedFraction.get() * CIRCUMFERENCE,
  }));
  const ring = {cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none'};
  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', {count: secondCount})}
      style={styles.frame}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...ring} stroke={border} />
        <AnimatedCircle
          {...ring}
          stroke={tones[secondCount <= WARNING_SECOND_COUNT ? 'red' : 'green'].text}
          strokeDasharray={CIRCUMFERENCE}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </Svg>
      <AppText allowFontScaling={false} variant="headline">
        {secondCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
