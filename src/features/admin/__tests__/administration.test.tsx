import {screen} from '@testing-library/react-native';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function openAdministration(seed = {}) {
  await renderApp(await backend.createAdmin(seed));
  await press('Account', 'tab');
  await press(/^Administration/);
}

test('the overview uses the currency of the administered campus', async () => {
  const campus = await backend.createCampus({template: 'ug-legon'});

  await openAdministration({adminOf: [campus.id]});

  expect(await screen.findAllByText('GH₵0')).toHaveLength(2);
});

test('a rejected ID leaves the queue with its reason stored', async () => {
  const student = await backend.createRider({fields: {idStatus: 'pending'}});
  await openAdministration();

  await press('1 ID to verify');
  await press('Reject Ada Okafor’s ID?');
  await press('Number not in our records');
  await press('Reject and notify');

  expect(await screen.findByText('No IDs to verify')).toBeOnTheScreen();
  const {idRejectionReason} = await backend.store.get(userPaths.user(student.id));
  expect(idRejectionReason).toBe('Number not in our records');
});

test('an ID that another account has verified is flagged and cannot be verified', async () => {
  await backend.createRider();
  await backend.createRider({name: 'Segun Oyelaran', fields: {idStatus: 'pending'}});
  await openAdministration();

  await press(/^Verification/);

  expect(await screen.findByText('Already verified for Ada Okafor.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Verify ID: Segun Oyelaran'})).toBeDisabled();
});

test('a search without accents finds the user to suspend', async () => {
  await backend.createRider({name: 'Ọláolúwa Bankole'});
  await openAdministration();

  await press(/^People/);
  await enterText('Search by name or ID number', 'bank olaolu');
  await press(/^Ọláolúwa Bankole/);
  await press(/^Suspend account/);
  await enterText('Reason', 'Abusive to drivers');
  await press('Suspend and notify');

  expect(await screen.findByText('Account suspended')).toBeOnTheScreen();
});

test('the fare editor shows example fares before it saves', async () => {
  await openAdministration();
  await press(/^Fares/);

  await enterText('Base fare', '₦1,000');

  expect(await screen.findByText('₦2,000')).toBeOnTheScreen();
  expect(screen.getByText('was ₦1,200')).toBeOnTheScreen();
  const {tariff} = await backend.store.get(campusPaths.campus(backend.campus.id));
  expect(tariff.baseFare).toBe(60_000);
});

test('the test field refuses a catastrophically slow pattern without running it', async () => {
  await openAdministration();
  await press(/^Campus settings/);

  await enterText('Matric number pattern', '(\\d+)+X');
  await enterText('Try an ID', '1'.repeat(40));

  expect(await screen.findByText(/This pattern could freeze phones/)).toBeOnTheScreen();
});

test('swapped coordinates get an error beside the field', async () => {
  await openAdministration();
  await press(/^Landmarks/);
  await press('Add a landmark');

  await enterText('Name', 'Lagoon Front');
  await enterText('Position', '3.4001, 6.5211');
  await press('Save landmark');

  expect(await screen.findByText(/These look swapped/)).toBeOnTheScreen();
});

test('a new campus opens on its empty landmark list', async () => {
  await openAdministration();
  await press(/^New campus/);

  await enterText('Campus name', `University of Ibadan ${backend.campus.id}`);
  await enterText('Short name', 'UI');
  await enterText('City', 'Ibadan');
  await enterText('Centre of the campus', '7.4443° N, 3.8995° E');
  await enterText('Matric number pattern', '\\d{6}');
  await enterText('Example matric number', '229901');
  await press('Create campus');

  expect(await screen.findByText('No landmarks yet')).toBeOnTheScreen();
});
