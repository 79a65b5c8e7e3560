import {chatPaths} from '../../domain/documents/chat';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {createImagePick} from '../../dev/seed/images';
import {createConversation, seedMessage} from '../../dev/testing/chat';
import {openChatOfTrip, pickPhoto, scrollThreadUp, sendText} from '../support/chat';
import {test} from '../support/fixtures';

test('a conversation', async ({backend, openPhone}) => {
  const {rider, driver, conversationId} = await createConversation(backend);
  const phone = await openPhone(rider);
  await openChatOfTrip(phone);
  await phone.expectText('No messages yet');
  await phone.capture('chat', 'empty');

  await seedMessage(backend, conversationId, driver, 'Good afternoon. Which side of New Hall?');
  await sendText(phone, 'By the shops, in a blue top');
  await phone.setPosition(null);
  await phone.press('Attach');
  await phone.press('Share my location');
  await phone.expectText('We couldn’t find you');
  await phone.capture('chat', 'tray');
  await phone.setPosition({lat: 6.5196, lng: 3.3927});
  await phone.press('Share my location');
  await phone.getControl('Sent', 'img').waitFor();
  await phone.press(/Near New Hall/);
  await phone.capture('chat', 'location');
  await phone.press('Close');
  await backend.call(driver, 'markConversationRead', {conversationId});
  await seedMessage(backend, conversationId, driver, 'Okay, I’m at the roundabout');
  await backend.call(driver, 'reportTyping', {conversationId, messageId: 'draft'});
  await phone.expectText('Tunde is typing…');
  await phone.capture('chat', 'typing');

  await phone.press('Chat options');
  await phone.capture('chat', 'menu');
  await phone.press('Close');

  await phone.setOnline(false);
  await sendText(phone, 'I can see you');
  await phone.capture('chat', 'offline');
  await pickPhoto(phone, await createImagePick('parcel'));
  await phone.enterText('Message', 'This is the box I am bringing along. Will it fit at the back?');
  await phone.capture('chat', 'draft');
  await phone.press('Send message');
  await phone.getControl('Cancel sending this photo').waitFor();
  await phone.capture('chat', 'queued-photo');
  await phone.setOnline(true);
  await phone.getControl('View Your photo').waitFor();
  await backend.store.update(chatPaths.conversation(conversationId), {
    readOnlyAt: Date.now() + DAY_MS,
  });
  await phone.expectText('Trip ended');
  await phone.capture('chat', 'ended');

  await phone.setOnline(false);
  await sendText(phone, 'I think I left my umbrella');
  const readOnlyAt = Date.now() - MINUTE_MS;
  await backend.store.update(chatPaths.conversation(conversationId), {readOnlyAt});
  await phone.setOnline(true);
  await phone.expectText('closed before the message');
  await phone.capture('chat', 'refused');
  await phone.press('Delete');
  await phone.capture('chat', 'read-only');

  await backend.store.update(chatPaths.conversation(conversationId), {memberIds: [driver.id]});
  await phone.expectText('no longer available');
  await phone.capture('chat', 'unavailable');
});

test('earlier messages', async ({backend, openPhone}) => {
  const {rider, driver, conversationId} = await createConversation(backend);
  const phone = await openPhone(rider);
  await phone.getControl(/^Chat/).waitFor();
  await phone.setOnline(false);
  await phone.press(/^Chat/);
  await phone.capture('chat', 'first-open-offline');

  const createdAt = Date.now() - DAY_MS;
  await backend.store.update(chatPaths.conversation(conversationId), {createdAt});
  for (let index = 0; index < 24; index++) {
    const sentAt = (index < 4 ? createdAt : Date.now() - 30 * MINUTE_MS) + index * MINUTE_MS;
    const [sender, text] = index % 4 < 2 ? [driver, 'Are you ready?'] : [rider, 'Almost there'];
    await seedMessage(backend, conversationId, sender, text, sentAt);
  }
  await phone.setOnline(true);
  await scrollThreadUp(phone, 'accepted your ride');
  await seedMessage(backend, conversationId, driver, 'I am outside');
  await phone.expectText(/new message/);
  await phone.capture('chat', 'new-message');
});

test('notifications', async ({backend, openPhone}) => {
  const [rider, driver] = await Promise.all([backend.createRider(), backend.createDriver()]);
  const phone = await openPhone(rider);
  await phone.press('Notifications');
  await phone.expectText('No notifications yet');
  await phone.capture('notifications', 'empty');
  await phone.press('Back');

  await backend.driveTrip(driver, await backend.bookRide(rider), 'completed');
  const delivery = await backend.bookDelivery(rider);
  await backend.driveTrip(driver, delivery, 'accepted');
  const {conversationId} = await backend.getTrip(delivery);
  await seedMessage(backend, conversationId!, driver, 'Good afternoon. Which side of New Hall?');
  await phone.expectText('Message from Tunde A.');
  await phone.capture('notifications', 'banner');

  await phone.press(/^Notifications/);
  await phone.expectText('You have arrived');
  await phone.capture('notifications', 'list');
  await phone.expectAccessible();
  await phone.press(/Message from Tunde/);
  await phone.getControl('Chat options').waitFor();
});
