import {useEffect, type ReactElement} from 'react';
import type {CheckoutViewProps} from '@/di';

/** A parent cannot observe an iframe's navigation, so the fake checkout posts `{navigateTo}`. */
export function IframeCheckout({url, shouldLoadUrl}: CheckoutViewProps): ReactElement {
  useEffect(() => {
    function handleMessage({data}: MessageEvent<{navigateTo?: string}>): void {
      if (data.navigateTo) {
        shouldLoadUrl(data.navigateTo);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);
  return <iframe title="Checkout" src={url} style={{flex: 1, border: 0}} />;
}
