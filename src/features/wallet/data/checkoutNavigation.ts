const AUTHENTICATION_END_URL = 'https://standard.paystack.co/close';
const PAYMENT_APP_URL_PREFIX = 'https://joinzap.com/app/';
const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;

/** Any other web page loads, because card authentication visits the payer's bank. */
export function classifyCheckoutUrl(url: string, returnUrl: string): 'exit' | 'external' | 'page' {
  const [address] = url.split(/[?#]/);
  if (address === returnUrl || address === AUTHENTICATION_END_URL) {
    return 'exit';
  }
  return url.startsWith(PAYMENT_APP_URL_PREFIX) || !PAGE_URL_PATTERN.test(url)
    ? 'external'
    : 'page';
}
