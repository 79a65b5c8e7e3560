import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable} from '../basics/Touchable';
import {createThemedStyles} from '../theme';
import {elevations, radii, sizes, space} from '../tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Leave it undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  onPress: () => unknown;
}

export function Chip({label, icon, isSelected, onPress}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'body';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chipTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One choice among chips. It scrolls edge to edge inside the screen gutter, unless it wraps. */
export function ChipGroup<Value>(props: ChoicesProps<Value> & {wrap?: boolean}): ReactElement {
  const {label, choices, value, onChange, wrap} = props;
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap && styles.wrapped]}>
      {choices.map(choice => (
        <Chip
          key={choice.label}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {group}
    </ScrollView>
  );
}

export function SegmentedChoice<Value>(props: ChoicesProps<Value>): ReactElement {
  const {label, choices, value, onChange} = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const color = isSelected ? 'heading' : 'muted';
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            {choice.icon && <Icon name={choice.icon} size={17} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.segmentLabel}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  scrollerContent: {paddingHorizontal: space.lg},
  chips: {flexDirection: 'row', columnGap: space.sm},
  wrapped: {flexWrap: 'wrap'},
  chipTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.fill,
  },
  selectedChip: {backgroundColor: palette.primary},
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: palette.fill,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radii.card - 3,
  },
  selectedSegment: {backgroundColor: palette.raised, boxShadow: elevations.floating},
  segmentLabel: {flexShrink: 1},
}));
