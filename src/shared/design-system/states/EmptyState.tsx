import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Column} from '../basics/Layout';
import {Button, type ButtonProps} from '../controls/Button';
import {usePalette} from '../theme';
import {space, type Tone} from '../tokens';

export function Illustration({icon, tone}: {icon: IconName; tone: Tone}): ReactElement {
  const {tones, card} = usePalette();
  const {text, tint} = tones[tone];
  const pinColor = tones[tone === 'blue' ? 'green' : 'blue'].text;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={200} height={144} style={StyleSheet.absoluteFill}>
        <Circle cx={100} cy={72} r={70} fill={tint} />
        <Circle cx={22} cy={46} r={5} fill={text} opacity={0.25} />
        <Circle cx={36} cy={24} r={3} fill={text} opacity={0.4} />
        <Line
          x1={10}
          y1={114}
          x2={190}
          y2={114}
          stroke={text}
          strokeOpacity={0.4}
          strokeWidth={3}
          strokeDasharray="12 9"
          strokeLinecap="round"
        />
        <Path
          d="M168 10a10 10 0 0 0-10 10c0 8 10 18 10 18s10-10 10-18a10 10 0 0 0-10-10z"
          fill={pinColor}
        />
        <Circle cx={168} cy={20} r={3.5} fill={card} />
      </Svg>
      <Icon name={icon} size={72} color={tone} />
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'variant'>;
}

export function EmptyState({
  icon,
  tone = 'green',
  title,
  body,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap="sm" style={styles.container}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="cardTitle" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center" style={styles.body}>
        {body}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, padding: space.lg},
  illustration: {
    width: 200,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  body: {maxWidth: 290},
  action: {minWidth: 180, marginTop: space.md},
});
