import type {ReactElement} from 'react';
import {TEXT_LIMITS} from '@domain/text';
import {TextField, type TextFieldProps} from '@/shared/design-system';

export function ListSearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      icon="magnify"
      autoCorrect={false}
      maxLength={TEXT_LIMITS.name}
      returnKeyType="search"
      {...props}
    />
  );
}
