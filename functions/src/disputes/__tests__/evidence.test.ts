import {auditPaths} from '@domain/documents/audit';
import type {MessageContent} from '@domain/documents/chat';
import {imagePaths} from '@domain/documents/image';
import type {TripReference} from '@domain/documents/trip';
import {seedImage} from '../../../../dev/seed/images';
import {seedMessage} from '../../../../dev/testing/chat';
import {arrangeDisputedRide, fileReport} from '../../../../dev/testing/disputes';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

async function sendMessage(trip: TripReference, sender: {id: string}, content: MessageContent) {
  backend.advanceClock(1000);
  await seedMessage(backend, (await backend.getTrip(trip)).conversationId!, sender, content);
}

async function getImageViewerIds(imageId: string) {
  return (await backend.store.getRequired(imagePaths.image(imageId))).viewerIds;
}

test('the details list the trip’s milestones in order', async () => {
  const {admin, disputeId} = await arrangeDisputedRide(backend, 'paid');
  const target = {campusId: admin.campusId, disputeId};

  const {subject} = await backend.call(admin, 'getDisputeDetails', target);

  const names = subject.milestones.map(milestone => milestone.name);
  expect(names).toEqual(['booked', 'accepted', 'arrived', 'started', 'completed']);
});

test('the details let the admin read a report’s photo', async () => {
  const {admin, rider, trip, disputeId} = await arrangeDisputedRide(backend, 'paid');
  const imageId = await seedImage(backend.dependencies, rider, 'parcel');
  await fileReport(backend, rider, trip, {imageId});

  await backend.call(admin, 'getDisputeDetails', {campusId: admin.campusId, disputeId});

  expect(await getImageViewerIds(imageId)).toEqual([admin.id]);
});

test('the evidence is the trip’s chat, oldest first', async () => {
  const {admin, rider, driver, trip, disputeId} = await arrangeDisputedRide(backend, 'paid');
  await sendMessage(trip, driver, {kind: 'text', body: 'Add 200'});
  await sendMessage(trip, rider, {kind: 'text', body: 'No'});
  const target = {campusId: admin.campusId, disputeId};

  const {messages} = await backend.call(admin, 'getDisputeEvidence', target);

  expect(messages).toMatchObject([{body: 'Add 200'}, {body: 'No'}]);
});

test('reading the chat is written to the audit log', async () => {
  const {admin, disputeId} = await arrangeDisputedRide(backend, 'paid');

  await backend.call(admin, 'getDisputeEvidence', {campusId: admin.campusId, disputeId});

  expect(await backend.store.query({collection: auditPaths.entries, limit: 10})).toMatchObject([
    {adminId: admin.id, summary: 'Read a disputed trip’s chat'},
  ]);
});

test('the evidence lets the admin read a photo from the chat', async () => {
  const {admin, rider, trip, disputeId} = await arrangeDisputedRide(backend, 'paid');
  const imageId = await seedImage(backend.dependencies, rider, 'parcel');
  await sendMessage(trip, rider, {kind: 'image', imageId});

  await backend.call(admin, 'getDisputeEvidence', {campusId: admin.campusId, disputeId});

  expect(await getImageViewerIds(imageId)).toEqual([admin.id]);
});

test('only cases with a safety report are listed as safety disputes', async () => {
  const {admin} = await arrangeDisputedRide(backend, 'paid');
  const {rider, trip} = await backend.createRide('completed');
  const disputeId = await fileReport(backend, rider, trip, {reason: 'safety'});

  const response = await backend.call(admin, 'listSafetyDisputes', {campusId: admin.campusId});

  expect(response).toEqual({disputeIds: [disputeId]});
});

describe('an admin who is the reported driver', () => {
  async function arrangeReportedAdmin() {
    const rider = await backend.createRider();
    const admin = await backend.createDriver({adminOf: [backend.campus.id]});
    const trip = await backend.bookRide(rider);
    await backend.driveTrip(admin, trip, 'completed');
    return {admin, disputeId: await fileReport(backend, rider, trip, {reason: 'safety'})};
  }

  test('cannot read the report', async () => {
    const {admin, disputeId} = await arrangeReportedAdmin();

    const details = backend.call(admin, 'getDisputeDetails', {campusId: admin.campusId, disputeId});

    await expect(details).rejects.toMatchObject({code: 'ownDispute'});
  });

  test('is not told that it concerns safety', async () => {
    const {admin} = await arrangeReportedAdmin();

    const response = await backend.call(admin, 'listSafetyDisputes', {campusId: admin.campusId});

    expect(response).toEqual({disputeIds: []});
  });
});
