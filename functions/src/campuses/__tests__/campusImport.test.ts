import {campusPaths} from '@domain/documents/campus';
import {queryAuditEntries} from '@domain/queries/admin';
import {queryLandmarks} from '@domain/queries/campuses';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {readCampusFiles} from '../../../../scripts/campusFiles';
import {saveOperatorImport} from '../saveImportedCampus';

setUpBackend();

async function importCampuses(campusIds, canReplace = false) {
  const paths = campusIds.map(id => `data/campuses/${id}.json`);
  const campusImports = await Promise.all(paths.map(readCampusFiles));
  return saveOperatorImport(backend.store, campusImports, {canReplace});
}

test('an import is audited', async () => {
  await importCampuses(['knust']);

  expect(await backend.store.query(queryAuditEntries('knust'))).toMatchObject([
    {adminName: 'Operator', summary: 'Imported the campus'},
  ]);
});

test('an existing campus stops the whole import unless it may be replaced', async () => {
  await importCampuses(['unilag']);

  await expect(importCampuses(['oau', 'unilag'])).rejects.toThrow('--replace');

  expect(await backend.store.get(campusPaths.campus('oau'))).toBeNull();
});

test('a replacement leaves a deactivated landmark inactive', async () => {
  await importCampuses(['unilag']);
  const gatePath = campusPaths.landmark('unilag', 'main-gate');
  await backend.store.update(gatePath, {isActive: false});

  await importCampuses(['unilag'], true);

  expect((await backend.store.get(gatePath)).isActive).toBe(false);
});

test('a replacement does not duplicate a landmark that an admin added', async () => {
  await importCampuses(['unilag']);
  const gatePath = campusPaths.landmark('unilag', 'main-gate');
  const gate = await backend.store.get(gatePath);
  await backend.store.delete(gatePath);
  await backend.store.set(campusPaths.landmark('unilag', 'added'), {...gate, id: 'added'});

  await importCampuses(['unilag'], true);

  expect(await backend.store.count(queryLandmarks('unilag'))).toBe(30);
});
