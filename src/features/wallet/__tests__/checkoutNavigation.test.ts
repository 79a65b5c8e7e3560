import {classifyCheckoutUrl} from '../data/checkoutNavigation';

const RETURN_URL = 'https://functions.oyenko.example/checkoutReturn';

test.each([
  [`${RETURN_URL}?trxref=topup-1&reference=topup-1`, 'exit'],
  ['https://standard.paystack.co/close', 'exit'],
  ['https://joinzap.com/app/pay', 'external'],
  ['tel:*737*000*1234%23', 'external'],
  [`https://bank.example/3ds?next=${RETURN_URL}`, 'page'],
  ['about:blank', 'page'],
])('%s is classified as %s', (url, expected) => {
  expect(classifyCheckoutUrl(url, RETURN_URL)).toBe(expected);
});
