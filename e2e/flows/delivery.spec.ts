import {campusPaths} from '../../domain/documents/campus';
import {openDeliveryForm, openTrackingPage} from '../support/deliveryActions';
import {expect, test} from '../support/fixtures';
import type {Phone} from '../support/Phone';

const DESCRIPTION = '<b>Lab report</b> & notes';

async function readPickupPin(phone: Phone) {
  const label = await phone.getControl('Your pickup PIN', 'img').getAttribute('aria-label');
  return label!.replace(/\D/g, '');
}

async function shareDelivery(phone: Phone) {
  await phone.press('Send tracking link to Kemi');
  await phone.press('Send link and PIN');
  const handle = await phone.page.waitForFunction(() => window.oyenko!.device.sharedTexts[0]);
  const message = (await handle.jsonValue())!;
  await phone.expectAccessible();
  await phone.press('Close');
  return {url: /http\S+/.exec(message)![0], deliveryPin: /PIN is (\d{4})/.exec(message)![1]!};
}

async function getVehiclePinX(phone: Phone) {
  return (await phone.getControl('Driver’s position', 'img').boundingBox())!.x;
}

test('a sender, a driver and a recipient without the app complete a delivery', async ({
  backend,
  openPhone,
  browser,
}) => {
  const getLandmark = (id: string) =>
    backend.store.getRequired(campusPaths.landmark(backend.campus.id, id));
  const senderAccount = await backend.createRider();
  const driverAccount = await backend.createDriver();
  const [sender, driver] = await Promise.all([openPhone(senderAccount), openPhone(driverAccount)]);

  const {url, deliveryPin} = await test.step('the sender books and shares', async () => {
    await openDeliveryForm(sender);
    await sender.enterText('Recipient’s name', 'Kemi Lawal');
    await sender.enterText('What are you sending?', DESCRIPTION);
    await sender.expectAccessible();
    await sender.press('Continue');
    await sender.press('Request delivery · ₦600');
    return shareDelivery(sender);
  });

  const recipient = await openTrackingPage(browser, url);
  await recipient.expectText('Finding a driver');
  await recipient.expectText(DESCRIPTION);

  await test.step('the driver collects the parcel with the sender’s PIN', async () => {
    await driver.press('Go online');
    await driver.press('Accept');
    await recipient.expectText('KJA-482XY');
    await driver.press('I’ve arrived');
    await driver.press(/^Collect parcel$/);
    await driver.enterText('Sender’s PIN', await readPickupPin(sender));
    await driver.press('Confirm pickup');
    await sender.expectText('On its way to Kemi');
  });

  await test.step('the sender’s map and the recipient’s page follow the driver', async () => {
    await driver.setPosition(await getLandmark('moremi-hall'));
    await recipient.expectText('Near Moremi Hall');
    await recipient.expectAccessible();
    const midRouteX = await getVehiclePinX(sender);
    await driver.setPosition(await getLandmark('faculty-of-science'));
    await expect.poll(() => getVehiclePinX(sender)).toBeGreaterThan(midRouteX + 10);
    await expect(recipient.getControl('100% of the way', 'img')).toBeVisible();
  });

  await test.step('a wrong PIN is refused and the fare stays held', async () => {
    await driver.press('Hand over parcel');
    await driver.enterText('Recipient’s PIN', deliveryPin === '0000' ? '1111' : '0000');
    await driver.press('Confirm hand-over');
    await driver.expectText('That PIN is wrong. Tries left: 4.');
    expect(await backend.getBalances(senderAccount)).toEqual({available: 440_000, held: 60_000});
  });

  await test.step('the right PIN releases the hold once', async () => {
    await driver.enterText('Recipient’s PIN', deliveryPin);
    await driver.press('Confirm hand-over');
    await sender.expectText('Delivered to Kemi');
    await recipient.expectText('The parcel was handed over at Faculty of Science.');
    expect(await backend.getBalances(senderAccount)).toEqual({available: 440_000, held: 0});
    expect(await backend.getLedgerRows(driverAccount)).toMatchObject([{kind: 'payout'}]);
    expect(await backend.getBalances(driverAccount)).toEqual({available: 60_000, held: 0});
  });
  await recipient.page.context().close();
});

test('an open tracking page stops showing a ride once its rider stops sharing', async ({
  backend,
  openPhone,
  browser,
}) => {
  const {rider: riderAccount, trip} = await backend.createRide('in_progress');
  const {url} = await backend.call(riderAccount, 'createTrackingLink', trip);
  const friend = await openTrackingPage(browser, url);
  await friend.expectText('Ada is riding to Faculty of Science.');
  const rider = await openPhone(riderAccount);

  await rider.press('Share');
  await rider.press('Stop sharing');

  await friend.expectText('Ask the person who sent it');
  await expect(friend.getText('KJA-482XY')).toBeHidden();
  await friend.page.context().close();
});
