import {screen} from '@testing-library/react-native';
import {arrangeDisputedRide, decideCase} from '../../../../dev/testing/disputes';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function openOwnCase(user) {
  await renderApp(user);
  await press('Account', 'tab');
  await press(/My reports/);
  await press(/Something else/);
  await screen.findByText('We’re looking into it');
}

test('a reporter sees the decision as soon as it is made', async () => {
  const {admin, rider, disputeId} = await arrangeDisputedRide(backend, 'paid');
  await openOwnCase(rider);

  await decideCase(backend, admin, disputeId, {refundAmount: 50_000, reason: 'Half the route.'});

  expect(await screen.findByText('₦500 refunded to you')).toBeOnTheScreen();
  expect(screen.getByText('Half the route.')).toBeOnTheScreen();
});

test('a further report returns to the case and appears in it', async () => {
  const {rider} = await arrangeDisputedRide(backend, 'paid');
  await openOwnCase(rider);

  await press('Add to your report');
  await press('Driver asked for more', 'radio');
  await enterText('Tell us what happened', 'He also wanted ₦200 in cash.');
  await press('Send report');

  expect(await screen.findByText('What you reported')).toBeOnTheScreen();
  expect(await screen.findByText('He also wanted ₦200 in cash.')).toBeOnTheScreen();
});
