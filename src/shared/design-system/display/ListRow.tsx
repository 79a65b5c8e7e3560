import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, IconTile, type IconName} from '../basics/Icon';
import {Column, Row} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import type {ColorName} from '../theme';
import {space, type Tone} from '../tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Shown under `value`. A pressable row with neither shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {title, subtitle, icon, tone, leading, value, valueColor, trailing, onPress} = props;
  const hasEnd = value !== undefined || trailing !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {hasEnd && (
        <Column align="flex-end" style={styles.end}>
          {value !== undefined && (
            <AppText variant="rowTitle" color={valueColor}>
              {value}
            </AppText>
          )}
          {typeof trailing === 'string' ? (
            <AppText variant="caption">{trailing}</AppText>
          ) : (
            trailing
          )}
        </Column>
      )}
      {!hasEnd && onPress && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a badge. */
  value: ReactNode;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its value on one line, as on a receipt. */
export function DetailRow({label, value, valueColor, isTotal}: DetailRowProps): ReactElement {
  return (
    <Row gap="md" justify="space-between">
      <AppText variant={isTotal ? 'section' : 'body'} style={styles.shrink}>
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText
          variant={isTotal ? 'section' : 'label'}
          color={valueColor}
          align="right"
          style={styles.detailValue}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

export function SectionTitle({title, action}: {title: string; action?: ReactNode}): ReactElement {
  return (
    <Row gap="md">
      <AppText fill role="heading" variant="section">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
  },
  end: {gap: 2},
  shrink: {flexShrink: 1},
  detailValue: {maxWidth: '65%'},
});
