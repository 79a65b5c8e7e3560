import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {usePalette} from '../theme';
import {radii, space, type Tone} from '../tokens';

export function Badge(props: {label: string; tone: Tone; icon?: IconName}): ReactElement {
  const {label, tone, icon} = props;
  return (
    <View style={[styles.badge, {backgroundColor: usePalette().tones[tone].tint}]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const MAX_SHOWN_COUNT = 5;

/** An unread count. Its control states the count in its own accessibility label. */
export function CountBadge({count}: {count: number}): ReactElement {
  return (
    <View style={[styles.count, {backgroundColor: usePalette().danger}]}>
      <AppText variant="badge" color="onPrimary">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
