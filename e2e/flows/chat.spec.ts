import {createImagePick} from '../../dev/seed/images';
import {createConversation, seedMessage} from '../../dev/testing/chat';
import {openChatOfTrip, pickPhoto, scrollThreadUp, sendText} from '../support/chat';
import {expect, test} from '../support/fixtures';

test('a rider and a driver see typing, read ticks, a photo and a location', async ({
  backend,
  openPhone,
}) => {
  const {rider, driver} = await createConversation(backend);
  const [riderPhone, driverPhone] = await Promise.all([openPhone(rider), openPhone(driver)]);
  await driverPhone.getControl('Account', 'tab').waitFor();

  await test.step('a message is sent, and read once the driver opens the chat', async () => {
    await openChatOfTrip(riderPhone);
    await riderPhone.press('Coming now');
    await expect(riderPhone.getControl('Sent', 'img')).toBeVisible();
    await driverPhone.press(/^Chat.*1 unread/);
    await driverPhone.expectText('Coming now');
    await expect(riderPhone.getControl('Read', 'img')).toBeVisible();
  });

  await test.step('the typing line shows until the message arrives', async () => {
    await driverPhone.enterText('Message', 'Which side of New Hall?');
    await riderPhone.expectText('Tunde is typing…');
    await driverPhone.press('Send message');
    await riderPhone.expectText('Which side of New Hall?');
    expect(await riderPhone.getText('Tunde is typing…').count()).toBe(0);
  });

  await test.step('the typing line of an abandoned draft clears itself', async () => {
    await riderPhone.enterText('Message', 'By the');
    await driverPhone.expectText('Ada is typing…');
    await expect(driverPhone.getText('Ada is typing…')).toBeHidden();
  });

  await test.step('a photo arrives', async () => {
    await pickPhoto(riderPhone, await createImagePick('parcel'));
    await sendText(riderPhone, 'By the shops');
    await expect(driverPhone.getControl('View Photo from Ada O.')).toBeVisible();
  });

  await test.step('a location arrives with its nearest landmark', async () => {
    await riderPhone.press('Attach');
    await riderPhone.press('Share my location');
    await driverPhone.expectText('Near New Hall');
  });

  await riderPhone.expectAccessible();
  await driverPhone.expectAccessible();
});

test('a long conversation pages back and offers a new message as a pill', async ({
  backend,
  openPhone,
}) => {
  const {rider, driver, conversationId} = await createConversation(backend);
  for (let index = 1; index <= 35; index++) {
    await seedMessage(backend, conversationId, rider, `Message ${index}.`);
  }
  const phone = await openPhone(rider);
  await openChatOfTrip(phone);
  await phone.expectText('Message 35.');

  await scrollThreadUp(phone, 'Message 1.');
  await seedMessage(backend, conversationId, driver, 'I am outside');
  await phone.press('1 new message');

  await expect(phone.getText('I am outside')).toBeInViewport();
});
