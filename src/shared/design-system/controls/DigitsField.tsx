import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Row} from '../basics/Layout';
import {FieldFrame, useFieldStyles, type FieldMessages} from './FieldFrame';

interface DigitsFieldProps extends FieldMessages {
  digitCount: number;
  value: string;
  onChange(digits: string): void;
  /** Lets the system fill the code from an SMS. */
  isOneTimeCode?: boolean;
}

/** One box per digit over a single invisible input, so that pasting and autofill work. */
export function DigitsField(props: DigitsFieldProps): ReactElement {
  const {digitCount, value, onChange, isOneTimeCode, ...messages} = props;
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...messages}>
      <View>
        <Row aria-hidden gap="sm" justify="center">
          {Array.from({length: digitCount}, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                index === value.length && fieldStyles.focused,
                !!messages.error && fieldStyles.invalid,
              ]}>
              <AppText variant="headline">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={messages.label}
          autoFocus
          caretHidden
          autoComplete={isOneTimeCode ? 'one-time-code' : 'off'}
          inputMode="numeric"
          value={value}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, digitCount))}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, maxWidth: 64, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0},
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: 'transparent'},
});
