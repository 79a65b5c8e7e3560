import {screen, waitFor} from '@testing-library/react-native';
import {tripPaths} from '@domain/documents/trip';
import {userPaths, type UserAccount} from '@domain/documents/user';
import type {ImagePickResult} from '@/di';
import {createImagePick, seedImage} from '../../../../dev/seed/images';
import {
  backend,
  enterText,
  press,
  renderApp,
  setUpScreenTests,
  type RenderedApp,
} from '../../../../dev/testing/screens/renderApp';

setUpScreenTests();

async function openForm() {
  const sender = await backend.createRider();
  const app = await renderApp(sender);
  await press('Delivery');
  await screen.findByText('Nearest');
  await enterText('Drop-off', 'fos');
  await press(/^Faculty of Science/);
  return {sender, app};
}

async function openFilledForm() {
  const form = await openForm();
  await enterText('Recipient’s name', ' Kẹ́mi  Lawal ');
  await enterText('What are you sending?', 'Lab report');
  return form;
}

async function pickPhoto({device}: RenderedApp, result: ImagePickResult) {
  device.nextImagePick = result;
  await press(/add a photo$/);
  await press(/Take a photo/);
}

async function getBookedDelivery(sender: UserAccount) {
  const {activeTrips} = await backend.store.getRequired(userPaths.user(sender.id));
  return backend.getTrip(activeTrips[0]!);
}

test('books an urgent delivery with a photo and opens its tracking screen', async () => {
  const {sender, app} = await openFilledForm();
  await pickPhoto(app, await createImagePick('parcel'));
  await press('Continue');
  await press(/^Urgent/, 'radio');

  await press('Request delivery · ₦800');

  expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  expect(await getBookedDelivery(sender)).toMatchObject({
    recipientName: 'Kẹ́mi Lawal',
    urgency: 'urgent',
    itemImageId: expect.any(String),
  });
});

test('tries an expired delivery again without retyping it', async () => {
  const {sender, trip} = await backend.createDelivery('requested', {urgency: 'urgent'});
  await renderApp(sender);
  await press(/^Your delivery/);
  await backend.store.update(tripPaths.trip(trip), {deadlineAt: Date.now()});

  await press('Try again');
  await press('Continue');
  await press('Request delivery · ₦800');

  await screen.findByText('Finding your driver');
  expect(await getBookedDelivery(sender)).toMatchObject({
    recipientName: 'Kemi Lawal',
    description: 'Lab report, blue folder',
  });
});

test('shows an error beside each empty field', async () => {
  await openForm();

  await press('Continue');

  expect(await screen.findByText(/^Enter the name of the person/)).toBeOnTheScreen();
  expect(screen.getByText(/^Describe the item/)).toBeOnTheScreen();
});

test('refuses a photo over 5 MB and keeps the form’s contents', async () => {
  const {app} = await openFilledForm();
  const image = {base64: '', mimeType: 'image/jpeg', byteCount: 6_000_000};

  await pickPhoto(app, {status: 'picked', image});

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  await press('Close');
  expect(await screen.findByDisplayValue('Lab report')).toBeOnTheScreen();
});

test('blocks the request while its photo is one that the server refused', async () => {
  const {app} = await openFilledForm();
  const image = {base64: 'bm90ZXM=', mimeType: 'image/jpeg', byteCount: 5};

  await pickPhoto(app, {status: 'picked', image});

  expect(await screen.findByText(/isn’t a photo we can use/)).toBeOnTheScreen();
  await press('Continue');
  expect(await screen.findByRole('button', {name: /^Request delivery/})).toBeDisabled();
});

test('leads to Settings when the camera permission is denied', async () => {
  const {app} = await openForm();
  await pickPhoto(app, {status: 'permissionDenied'});

  await press('Open Settings');

  expect(app.device.settingsOpenCount).toBe(1);
});

test('uploads a photo that was picked offline when the connection returns', async () => {
  const {app} = await openFilledForm();
  app.setOnline(false);
  await pickPhoto(app, await createImagePick('parcel'));
  await screen.findByText('Not uploaded');

  app.setOnline(true);

  expect(await screen.findByText('Photo added')).toBeOnTheScreen();
});

test('shows a photo that was seen before after a restart without a connection', async () => {
  const sender = await backend.createRider();
  const imageId = await seedImage(backend.dependencies, sender, 'parcel');
  await backend.bookDelivery(sender, {imageId});
  const app = await renderApp(sender);
  await press(/^Your delivery/);
  await press(/^Lab report/);
  await screen.findByRole('button', {name: 'View Item'});

  app.setOnline(false);
  await app.restart();
  await press(/^Your delivery/);
  await press(/^Lab report/);

  expect(await screen.findByRole('button', {name: 'View Item'})).toBeOnTheScreen();
});

test('shares the delivery PIN without a link while offline', async () => {
  const {sender, trip} = await backend.createDelivery('in_progress');
  const {handover} = await backend.store.getRequired(tripPaths.pins(trip));
  const app = await renderApp(sender);
  await press(/^Your delivery/);
  await screen.findByText('Delivery PIN');
  app.setOnline(false);

  await press('Send tracking link to Kemi');
  await press('Send only the PIN');

  await waitFor(() => expect(app.device.sharedTexts).toHaveLength(1));
  expect(app.device.sharedTexts[0]).toContain(`Your PIN is ${handover}.`);
});

test('can stop the tracking link while the parcel is coming back', async () => {
  const {sender, trip} = await backend.createDelivery('in_progress');
  await backend.call(sender, 'createTrackingLink', trip);
  await backend.store.update(tripPaths.trip(trip), {returnStartedAt: Date.now()});
  await renderApp(sender);
  await press('Your delivery: Your parcel is coming back');

  await press('Stop sharing');

  await screen.findByText(/Sharing stopped/);
  expect(await backend.call(sender, 'getTrackingLink', trip)).toEqual({url: null});
});

test('shows the cash paid at pickup when the delivery is cancelled afterwards', async () => {
  const {sender, trip} = await backend.createDelivery('in_progress', {paymentMethod: 'cash'});
  await renderApp(sender);
  await press(/^Your delivery/);

  await backend.store.update(tripPaths.trip(trip), {deadlineAt: Date.now()});

  await screen.findByText('Delivery cancelled');
  expect(screen.getByText('Cash at pickup')).toBeOnTheScreen();
});
