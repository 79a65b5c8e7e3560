import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type TextInput} from 'react-native';
import type {OyenkoError} from '@domain/errors';
import type {TextFieldProps} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';

export interface ParsedForm<Result> {
  /** Meaningful only without errors. */
  result: Result;
  /** Each names its field in `details.field`. */
  errors: OyenkoError[];
}

type TextFieldName<Values> = {
  [Name in keyof Values & string]: string extends Values[Name] ? Name : never;
}[keyof Values & string];

export interface FormFields<Values> {
  values: Values;
  setValues(changes: Partial<Values>): void;
  getError(field: keyof Values & string): string | undefined;
  bindText(field: TextFieldName<Values>): Omit<TextFieldProps, 'label'> & {value: string};
}

export interface FormSubmission {
  isDirty: boolean;
  isPending: boolean;
  hasVisibleErrors: boolean;
  /** A failure that concerns no field. */
  error: OyenkoError | null;
  submit(): Promise<unknown>;
}

/** The return key moves through the text fields in the order of the keys of `initialValues`. */
export function useEditorForm<Values extends object, Result>(
  initialValues: Values,
  parseValues: (values: Values) => ParsedForm<Result>,
  saveResult: (result: Result) => Promise<void>,
): FormFields<Values> & FormSubmission {
  const {t} = useTranslation('errors');
  const [startValues] = useState(initialValues);
  const [values, replaceValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = useRef<Record<string, TextInput | null>>({});
  const save = useAction(saveResult);
  const fieldNames = Object.keys(startValues);
  const {result, errors} = parseValues(values);
  const serverFieldErrors = save.error?.details.field === undefined ? [] : [save.error];
  const visibleErrors = [...(isSubmitted && !save.isPending ? errors : []), ...serverFieldErrors];

  function setValues(changes: Partial<Values>): void {
    save.clearError();
    replaceValues(previous => ({...previous, ...changes}));
  }

  function getError(field: string): string | undefined {
    const error = visibleErrors.find(({details}) => details.field === field);
    return error && t(error.code, {replace: error.details});
  }

  function focusFirstInput(candidateNames: string[]): void {
    const input = candidateNames.map(name => inputs.current[name]).find(Boolean);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  async function submit(): Promise<void> {
    setIsSubmitted(true);
    // Focus scrolls the first invalid field into view.
    focusFirstInput(fieldNames.filter(name => errors.some(({details}) => details.field === name)));
    if (errors.length === 0) {
      await save.run(result);
    }
  }

  return {
    values,
    setValues,
    getError,
    bindText: field => ({
      ref: input => void (inputs.current[field] = input),
      value: values[field] as string,
      error: getError(field),
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onChangeText: text => setValues({[field]: text} as Partial<Values>),
      onSubmitEditing: () => focusFirstInput(fieldNames.slice(fieldNames.indexOf(field) + 1)),
    }),
    isDirty: JSON.stringify(values) !== JSON.stringify(startValues),
    isPending: save.isPending,
    hasVisibleErrors: visibleErrors.length > 0,
    // The save button repeats a field's server error, because the field may be out of view.
    error: save.error,
    submit,
  };
}
