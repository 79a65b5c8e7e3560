import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {createThemedStyles} from '../theme';
import {radii, space, type SpaceName} from '../tokens';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout: FlexStyle = {
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({align = 'center', style, ...props}: FlexProps): ReactElement {
  return <Column align={align} style={[rowStyles.row, style]} {...props} />;
}

/** `isList` drops the vertical padding, for `ListRow`s that bring their own. */
export function Card({isList, style, ...props}: FlexProps & {isList?: boolean}): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, isList && styles.listCard, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const rowStyles = StyleSheet.create({row: {flexDirection: 'row'}});

const useStyles = createThemedStyles(palette => ({
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.fill,
    backgroundColor: palette.card,
  },
  listCard: {paddingVertical: space.xs},
  divider: {height: 1, backgroundColor: palette.fill},
}));
