import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {getColor, usePalette, type ColorName} from '../theme';
import {MAX_FONT_SCALE, textVariants, type TextVariant} from '../tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `body` for body text, `muted` for captions, and `heading` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row, and wraps in it. */
  fill?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'muted',
  small: 'muted',
};

const styles = StyleSheet.create({
  ...textVariants,
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  fill: {flex: 1},
});

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'heading',
  align,
  fill,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyle = {color: getColor(usePalette(), color)};
  return (
    <Text
      // Unlike `View`, `Text` does not map `aria-live` to the native prop.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], colorStyle, align && styles[align], fill && styles.fill, style]}
      {...textProps}
    />
  );
}
