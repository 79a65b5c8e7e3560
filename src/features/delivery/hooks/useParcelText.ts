import {useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {normalizeLine} from '@domain/text';

export interface ParcelText {
  /** The text as the server stores it. */
  text: string;
  isChanged: boolean;
  /** Shows the field's error, if it has one, and returns whether it is valid. */
  validate(): boolean;
  fieldProps: {
    ref: RefObject<TextInput | null>;
    label: string;
    placeholder: string;
    hint: string;
    value: string;
    error: string | undefined;
    onChangeText(value: string): void;
  };
}

/** A required line of at most `limit` characters. Longer text is flagged, never cut off. */
export function useParcelText(
  name: 'recipient' | 'description',
  limit: number,
  initialText: string,
): ParcelText {
  const {t} = useTranslation('delivery');
  const ref = useRef<TextInput>(null);
  const [value, setValue] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const text = normalizeLine(value);

  function getError(): string | undefined {
    if (text.length > limit) {
      return t(`${name}.tooLong`, {limit, length: text.length});
    }
    return isValidated && text === '' ? t(`${name}.empty`) : undefined;
  }

  function validate(): boolean {
    setIsValidated(true);
    return text !== '' && text.length <= limit;
  }

  return {
    text,
    isChanged: text !== initialText,
    validate,
    fieldProps: {
      ref,
      label: t(`${name}.label`),
      placeholder: t(`${name}.placeholder`),
      hint: t(`${name}.hint`),
      value,
      error: getError(),
      onChangeText: setValue,
    },
  };
}
