import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {saveImportedCampus} from '../functions/src/campuses/saveImportedCampus';
import {DocumentStore} from '../functions/src/core/DocumentStore';
import {readCampusFiles} from './campusFiles';

async function importCampuses(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {project: {type: 'string'}},
    allowPositionals: true,
  });
  if (!values.project || positionals.length === 0) {
    throw new Error('Usage: npm run import:campus -- --project <project id> <campus.json>...');
  }
  const campusImports = await Promise.all(positionals.map(readCampusFiles));
  const firestore = getFirestore(initializeApp({projectId: values.project}));
  const store = new DocumentStore(firestore, {now: Date.now});
  for (const campusImport of campusImports) {
    const campus = await saveImportedCampus(store, campusImport);
    console.log(`Imported ${campus.name} with ${campusImport.landmarks.length} landmarks.`);
  }
}

importCampuses().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
