import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc} from 'firebase/firestore';
import {getClient, seedDocuments, setUpRules} from '../../dev/testing/rulesEnvironment';

setUpRules();

const USER_IDS = ['owner', 'viewer', 'stranger', 'admin', 'otherAdmin', null];
const PATHS = ['images/a', 'images/a/content/full'];

function seedImageDocuments(audience: {viewerIds: string[]; isVisibleToAdmins: boolean}) {
  return seedDocuments({
    'users/admin': {isSuspended: false},
    'users/otherAdmin': {isSuspended: false},
    'admins/admin': {campusIds: ['unilag']},
    'admins/otherAdmin': {campusIds: ['oau']},
    'images/a': {ownerId: 'owner', campusId: 'unilag', ...audience},
    'images/a/content/full': {base64: ''},
  });
}

test.each([
  ['an unattached image', [], false, ['owner']],
  ['a chat photo', ['viewer'], false, ['owner', 'viewer']],
  ['an application photo', [], true, ['owner', 'admin']],
  ['a delivery photo', ['viewer'], true, ['owner', 'viewer', 'admin']],
])('%s is readable only by its audience', async (_name, viewerIds, isVisibleToAdmins, readers) => {
  await seedImageDocuments({viewerIds, isVisibleToAdmins});

  for (const path of PATHS) {
    await Promise.all(
      USER_IDS.map(userId => {
        const read = getDoc(doc(getClient(userId), path));
        return readers.some(id => id === userId) ? assertSucceeds(read) : assertFails(read);
      }),
    );
  }
});

test('nobody lists images', async () => {
  await seedImageDocuments({viewerIds: [], isVisibleToAdmins: true});

  await assertFails(getDocs(collection(getClient('owner'), 'images')));
});

test.each(PATHS)('not even the owner writes %s', async path => {
  await seedImageDocuments({viewerIds: [], isVisibleToAdmins: false});
  const client = getClient('owner');

  await assertFails(setDoc(doc(client, `${path}-new`), {ownerId: 'owner'}));
  await assertFails(updateDoc(doc(client, path), {viewerIds: ['stranger']}));
  await assertFails(deleteDoc(doc(client, path)));
});
