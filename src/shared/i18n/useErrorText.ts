import {useTranslation} from 'react-i18next';
import type {OyenkoError} from '@domain/errors';

/** The user's text for `error`. `error.details` supplies its interpolated values. */
export function useErrorText(error: OyenkoError | null | undefined): string | undefined {
  const {t} = useTranslation('errors');
  return error ? t(error.code, {replace: error.details, defaultValue: t('internal')}) : undefined;
}
