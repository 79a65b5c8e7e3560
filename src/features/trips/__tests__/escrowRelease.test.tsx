import {screen} from '@testing-library/react-native';
import {
  backend,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

test('acceptance check 3: completion moves the ₦1,200 hold to the driver, and both histories show it', async () => {
  const {rider, driver} = await backend.createRide('in_progress');
  await renderApp(driver);

  await press('Complete ride');
  await press('Confirm drop-off');

  await press('Wallet', 'tab');
  expect(await screen.findByText('+₦1,200')).toBeOnTheScreen();
  expect(await backend.getBalances(driver)).toEqual({available: 120_000, held: 0});
  screen.unmount();
  await renderApp(rider);
  await press('Wallet', 'tab');
  expect(await screen.findByText('Paid for ride')).toBeOnTheScreen();
  expect(await backend.getBalances(rider)).toEqual({available: 380_000, held: 0});
});
