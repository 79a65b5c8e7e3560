import type {ReactElement} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {View} from 'react-native';
import {usePalette} from '../theme';
import {durations, radii, type Tone} from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({fraction, tone = 'green'}: ProgressBarProps): ReactElement {
  const {border, tones} = usePalette();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: durations.enterMs}),
  }));
  const shape = {height: 5, borderRadius: radii.pill};
  return (
    <View aria-hidden style={[shape, {backgroundColor: border, overflow: 'hidden'}]}>
      <Animated.View style={[shape, {backgroundColor: tones[tone].text}, widthStyle]} />
    </View>
  );
}
