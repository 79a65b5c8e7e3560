import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {createThemedStyles, useIsDark, usePalette} from '../theme';
import {MAX_FONT_SCALE, space, textVariants} from '../tokens';
import {FieldFrame, useFieldStyles, type FieldMessages} from './FieldFrame';

export interface TextFieldProps extends FieldMessages, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Looks focused although the keyboard is closed. */
  isHighlighted?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {label, isLabelHidden, hint, error, icon, isHighlighted, leading, trailing, ...inputProps} =
    props;
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  const isDark = useIsDark();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          (isFocused || isHighlighted) && fieldStyles.focused,
          !!error && fieldStyles.invalid,
        ]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontSize: textVariants.input.fontSize,
    color: palette.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
}));
