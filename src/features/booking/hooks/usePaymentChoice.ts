import {useState} from 'react';
import type {PaymentMethod} from '@domain/documents/trip';
import {isGuestSurchargeDue, type PayerTerms} from '@domain/fares';
import {useAccount} from '@/shared/account';

export interface PaymentSelection {
  /** The input of the fare functions; it includes the chosen method. */
  terms: PayerTerms;
  setMethod(method: PaymentMethod): void;
}

/** Starts from `initialMethod`, or from the method of the user's last ride. */
export function usePaymentChoice(initialMethod?: PaymentMethod): PaymentSelection {
  const {user, campus} = useAccount();
  const [paymentMethod, setMethod] = useState(
    initialMethod ?? user.recentRides[0]?.paymentMethod ?? 'wallet',
  );
  const terms = {
    tariff: campus.tariff,
    paysGuestSurcharge: isGuestSurchargeDue(user),
    paymentMethod,
  };
  return {terms, setMethod};
}
