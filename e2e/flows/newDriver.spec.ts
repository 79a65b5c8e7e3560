import {campusPaths} from '../../domain/documents/campus';
import {createImagePick} from '../../dev/seed/images';
import {createPinAttempt} from '../../dev/seed/trips';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {signUpAsStudent} from '../support/signUpAsStudent';

async function addPhoto(phone: Phone, label: string, kind: 'licence' | 'vehicle') {
  await phone.page.evaluate(
    pick => void (window.oyenko!.device.nextImagePick = pick),
    await createImagePick(kind),
  );
  await phone.press(`${label}: add a photo`);
  await phone.press('Choose from gallery');
}

async function applyToDrive(phone: Phone) {
  await phone.press('Account', 'tab');
  await phone.press('Drive with Oyenko');
  await phone.enterText('Make and model', 'TVS King');
  await phone.enterText('Colour', 'Yellow');
  await phone.enterText('Number plate', 'kja 482 xy');
  await addPhoto(phone, 'Driving licence', 'licence');
  await addPhoto(phone, 'Vehicle photo', 'vehicle');
  await expect(phone.page.getByText('Photo added')).toHaveCount(2);
  await phone.press('Send application');
  await phone.expectText('Your application is in review');
}

test('a new student is verified, is approved to drive and completes a first ride', async ({
  openPhone,
  backend,
}) => {
  const student = await openPhone(null);
  const admin = await openPhone(await backend.createAdmin());
  await signUpAsStudent(student, backend, 'Musa Ibrahim', '209 999 003');

  await test.step('the admin verifies the ID', async () => {
    await admin.press('Account', 'tab');
    await admin.press('Administration');
    await admin.expectText('Needs attention');
    await admin.expectAccessible();
    await admin.press('1 ID to verify');
    await admin.expectText('Student · 209999003');
    await admin.expectAccessible();
    await admin.press('Verify ID: Musa Ibrahim');
    await admin.press('Yes, verify');
    await admin.expectText('No IDs to verify');
  });

  await test.step('the admin approves the application', async () => {
    await applyToDrive(student);
    await admin.press('Drivers', 'radio');
    await expect(admin.getControl(/^View Driving licence/)).toBeVisible();
    await admin.expectAccessible();
    await admin.press('Approve driver: Musa Ibrahim');
    await admin.press('Yes, approve');
    await student.expectText('Go online in Driver mode');
  });

  await test.step('the new driver completes a ride', async () => {
    const pickup = await backend.store.getRequired(
      campusPaths.landmark(backend.campus.id, 'new-hall'),
    );
    await student.setPosition({lat: pickup.lat, lng: pickup.lng});
    await student.press('Switch to Driver mode');
    await student.press(/Drive$/, 'tab');
    await student.press('Go online');
    await student.expectText('Looking for requests');
    const trip = await backend.bookRide(await backend.createRider());
    await student.press(/^Accept/);
    await student.press('I’ve arrived');
    await student.press('Start ride');
    const pinAttempt = await createPinAttempt(backend.dependencies, trip, 'start');
    await student.enterText('Rider’s PIN', pinAttempt!.pin);
    await student.press('Confirm start');
    await student.press('Complete ride');
    await student.press('Confirm drop-off');
    await expect.poll(async () => (await backend.getTrip(trip)).state).toBe('completed');
  });

  await admin.press('Back');
  await admin.expectText('1 completed trip');
  await expect(admin.getControl('Today · ₦1,200', 'radio')).toBeVisible();
});
