import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '@/shared/design-system';

const MAX_LINK_LENGTH = 1000;

/** The owner keeps the typed text and reads it with `parseCoordinates`. */
export function CoordinatesField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation('admin');
  return (
    <TextField
      hint={t('coordinatesHint')}
      icon="map-marker-outline"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      maxLength={MAX_LINK_LENGTH}
      {...props}
    />
  );
}
