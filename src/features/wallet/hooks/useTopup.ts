import {useEffect, useState} from 'react';
import type {TopupCheckout} from '@domain/callables/payments';
import {paymentPaths, type Topup} from '@domain/documents/payment';
import {hasErrorCode} from '@domain/errors';
import type {MinorUnits} from '@domain/money';
import {useDependencies} from '@/di';
import {useAction, useDocument, useRequestId, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {GATEWAY_CALL_TIMEOUT_MS} from '../data/timeouts';

export interface TopupFlow {
  /** Null until a top-up has started. */
  checkout: (TopupCheckout & {amount: MinorUnits}) | null;
  isCheckoutOpen: boolean;
  /** The server's record. The checkout's own result is never trusted. */
  topup: Topup | null | undefined;
  start: Action<[amount: MinorUnits]>;
  verify: Action<[]>;
  /** Call when the amount changes: a request id belongs to one amount. */
  renewRequest(): void;
  openCheckout(): void;
  closeCheckout(): void;
  restart(): void;
}

export function useTopupVerification(topupId: string | undefined): Action<[]> {
  const {server} = useServices();
  return useAction(async () => {
    if (topupId !== undefined) {
      await server.call('verifyTopup', {topupId}, GATEWAY_CALL_TIMEOUT_MS);
    }
  });
}

export function useTopup(): TopupFlow {
  const {server} = useServices();
  const {system} = useDependencies();
  const [requestId, renewRequest] = useRequestId();
  const [checkout, setCheckout] = useState<TopupFlow['checkout']>(null);
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(false);
  const topup = useDocument(checkout && paymentPaths.topup(checkout.topupId)).data;
  const verify = useTopupVerification(checkout?.topupId);

  const start = useAction(async (amount: MinorUnits) => {
    try {
      const response = await server.call(
        'startTopup',
        {requestId, amount},
        GATEWAY_CALL_TIMEOUT_MS,
      );
      setCheckout({...response, amount});
      setIsCheckoutOpen(true);
    } catch (error) {
      if (hasErrorCode(error, 'gatewayUnavailable')) {
        renewRequest();
      }
      throw error;
    }
  });

  const status = topup?.status;
  useEffect(() => {
    if (status === 'success' || status === 'failed') {
      system.playHaptic(status === 'success' ? 'success' : 'error');
    }
  }, [status, system]);

  return {
    checkout,
    // A webhook can confirm the payment while the checkout is still on screen.
    isCheckoutOpen: isCheckoutOpen && status !== 'success',
    topup,
    start,
    verify,
    renewRequest,
    openCheckout: () => setIsCheckoutOpen(true),
    closeCheckout: () => {
      setIsCheckoutOpen(false);
      void verify.run();
    },
    restart: () => {
      renewRequest();
      setCheckout(null);
    },
  };
}
