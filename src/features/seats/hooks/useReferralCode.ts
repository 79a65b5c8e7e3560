import {useState} from 'react';
import type {ReferralStatus} from '@domain/callables/seats';
import type {OyenkoError} from '@domain/errors';
import {normalizeReferralCode, REFERRAL_CODE_LENGTH} from '@domain/seatRules';
import {useServerData} from '@/shared/firebase';

export interface ReferralInput {
  text: string;
  setText(text: string): void;
  status: ReferralStatus | 'empty' | 'incomplete' | 'checking' | 'failed';
  /** Null unless `status` is `valid`. */
  validCode: string | null;
  error: OyenkoError | null;
  retry(): void;
}

/** Asks the server about a code as soon as it has its full length. */
export function useReferralCode(): ReferralInput {
  const [text, setText] = useState('');
  const code = normalizeReferralCode(text);
  const isComplete = code.length >= REFERRAL_CODE_LENGTH;
  const {data, error, retry} = useServerData('checkReferralCode', isComplete ? {code} : null);

  function getStatus(): ReferralInput['status'] {
    if (!isComplete) {
      return code === '' ? 'empty' : 'incomplete';
    }
    return data?.status ?? (error ? 'failed' : 'checking');
  }

  const status = getStatus();
  return {text, setText, status, validCode: status === 'valid' ? code : null, error, retry};
}
