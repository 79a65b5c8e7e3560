import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Row} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import {usePalette} from '../theme';
import {space, type Tone} from '../tokens';

export interface ChartBar {
  label: string;
  accessibilityLabel: string;
  /** Stacked from the bottom up. */
  segments: {value: number; tone: Tone}[];
}

interface BarChartProps {
  label: string;
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

const PLOT_HEIGHT = 112;

export function BarChart({label, bars, selectedIndex, onSelect}: BarChartProps): ReactElement {
  const palette = usePalette();
  const totals = bars.map(bar => bar.segments.reduce((sum, segment) => sum + segment.value, 0));
  const heightPerUnit = PLOT_HEIGHT / Math.max(1, ...totals);
  return (
    <Row role="radiogroup" aria-label={label}>
      {bars.map((bar, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={bar.label}
            role="radio"
            aria-label={bar.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.column}>
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  {backgroundColor: palette.border},
                  !isSelected && styles.dimmed,
                ]}>
                {bar.segments.map(({value, tone}) => (
                  <View
                    key={tone}
                    style={{
                      height: value * heightPerUnit,
                      backgroundColor: palette.tones[tone].text,
                    }}
                  />
                ))}
              </View>
            </View>
            <AppText variant={isSelected ? 'badge' : 'small'}>{bar.label}</AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'center', gap: space.sm},
  plot: {height: PLOT_HEIGHT, justifyContent: 'flex-end'},
  bar: {
    width: 26,
    minHeight: 4,
    flexDirection: 'column-reverse',
    borderRadius: 7,
    overflow: 'hidden',
  },
  dimmed: {opacity: 0.5},
});
