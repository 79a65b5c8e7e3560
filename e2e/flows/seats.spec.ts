import {MINIBUS} from '../../dev/testing/seatFixtures';
import {expect, test} from '../support/fixtures';
import {openEventEditor, pickLandmark, pickTime, readBoardingPin} from '../support/seatSteps';

test('a driver offers seats, boards a passenger by PIN and is paid', async ({
  openPhone,
  backend,
}) => {
  const [driver, rider, destination] = await Promise.all([
    backend.createDriver({vehicle: MINIBUS, fields: {mode: 'rider'}}),
    backend.createRider(),
    backend.createCampus({template: 'oau'}),
  ]);
  const [driverPhone, riderPhone] = await Promise.all([openPhone(driver), openPhone(rider)]);

  await driverPhone.press('Inter-city');
  await driverPhone.press('Offer seats');
  await pickLandmark(driverPhone, 'Meeting point', 'Main Gate');
  await driverPhone.press(/^To:/);
  await driverPhone.press(destination.name, 'radio');
  await pickTime(driverPhone, 'Departure', 3, '07:30');
  await driverPhone.enterText('Price per seat', '2,000');
  await driverPhone.expectAccessible();
  await driverPhone.press('Publish offer');

  await riderPhone.press('Inter-city');
  await riderPhone.expectText('14 seats left');
  await riderPhone.expectAccessible();
  await riderPhone.press(/OAU, Ile-Ife/);
  await riderPhone.press('Increase Seats');
  await riderPhone.press('Book 2 seats · ₦4,000');
  const pin = await readBoardingPin(riderPhone);
  await riderPhone.expectAccessible();

  await driverPhone.press('Board Ada O.');
  await driverPhone.enterText('Boarding PIN', pin);
  await driverPhone.press('Confirm boarding');
  await driverPhone.expectText('1 of 1 boarded');
  await driverPhone.expectAccessible();
  await driverPhone.press(/^Depart$/);
  await driverPhone.press('Depart now');
  await driverPhone.press('Complete trip');
  await driverPhone.press('Yes, complete');

  await riderPhone.expectText('Rate your driver');
  expect(await backend.getBalances(driver)).toEqual({available: 400_000, held: 0});
});

test('an admin adds an event with a shuttle, and cancelling it refunds a passenger', async ({
  openPhone,
  backend,
}) => {
  const [admin, rider] = await Promise.all([
    backend.createAdmin(),
    backend.createRider(),
    backend.createDriver({vehicle: MINIBUS}),
  ]);
  const [adminPhone, riderPhone] = await Promise.all([openPhone(admin), openPhone(rider)]);

  await openEventEditor(adminPhone);
  await adminPhone.press('New event');
  await adminPhone.enterText('Name', 'Freshers’ Night');
  await pickTime(adminPhone, 'Starts', 6, '18:00');
  await pickLandmark(adminPhone, 'Venue', 'Sports Centre');
  await adminPhone.press('Create event');
  await adminPhone.press('Add shuttle');
  await pickLandmark(adminPhone, 'Pickup', 'Main Gate');
  await adminPhone.press(/^Driver:/);
  await adminPhone.press(/Tunde Adeyemi.*14 seats/, 'radio');
  await adminPhone.enterText('Price per seat', '300');
  await adminPhone.press('Save shuttle');
  await adminPhone.expectText('0 of 14 seats booked');
  await adminPhone.expectAccessible();

  await riderPhone.press('Events');
  await riderPhone.press(/Freshers’ Night/);
  await riderPhone.expectText('5:15 pm from Main Gate');
  await riderPhone.expectAccessible();
  await riderPhone.press('Book 1 seat · ₦300');
  await riderPhone.expectText('Booked, not yet confirmed');

  await adminPhone.press('Cancel event');
  await adminPhone.press('Cancel and refund');

  await riderPhone.expectText('Refunded to your wallet');
  expect(await backend.getBalances(rider)).toEqual({available: 500_000, held: 0});
});
