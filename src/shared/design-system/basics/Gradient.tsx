import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {brandColors} from '../tokens';

/** Fills its parent, which sets `overflow: 'hidden'` to round it. */
export function Gradient({name}: {name: keyof typeof brandColors.gradients}): ReactElement {
  const id = useId().replace(/\W/g, '');
  const [startColor, endColor] = brandColors.gradients[name];
  // Yoga resolves an absolute child's percentage size against its parent's content box, so the SVG
  // needs a parent without padding.
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {backgroundColor: startColor}]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
