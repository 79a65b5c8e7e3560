import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';
import {Column, Row} from '../basics/Layout';
import {Touchable} from '../basics/Touchable';
import {createThemedStyles} from '../theme';
import {radii, sizes, space} from '../tokens';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A price, or an element such as a badge. Defaults to a radio mark. */
  trailing?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** One of several mutually exclusive cards. */
export function OptionCard(props: OptionCardProps): ReactElement {
  const {title, subtitle, icon, trailing, isSelected, isDisabled, onPress, children} = props;
  const styles = useStyles();
  const color = isSelected ? 'green' : 'muted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <Row gap="md">
        {icon && <Icon name={icon} size={30} color={color} />}
        <Column fill>
          <AppText variant="rowTitle" color={isDisabled ? 'muted' : 'heading'}>
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
        </Column>
        {typeof trailing === 'string' ? (
          <AppText variant="cardTitle">{trailing}</AppText>
        ) : (
          (trailing ?? (
            <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
          ))
        )}
      </Row>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    minHeight: sizes.input,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.sm + 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.tones.green.text, backgroundColor: palette.tones.green.tint},
}));
