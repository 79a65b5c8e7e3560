import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {saveOperatorImport} from '../functions/src/campuses/saveImportedCampus';
import {DocumentStore} from '../functions/src/core/DocumentStore';
import {readCampusFiles} from './campusFiles';

const USAGE =
  'Usage: npm run import:campus -- (--project <project id> [--replace] | --check) <campus.json>...';

async function importCampuses(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {
      project: {type: 'string'},
      replace: {type: 'boolean', default: false},
      check: {type: 'boolean', default: false},
    },
    allowPositionals: true,
  });
  if (!(values.project || values.check) || positionals.length === 0) {
    throw new Error(USAGE);
  }
  const campusImports = await Promise.all(positionals.map(readCampusFiles));
  if (!values.check) {
    const firestore = getFirestore(initializeApp({projectId: values.project}));
    const store = new DocumentStore(firestore, {now: Date.now});
    await saveOperatorImport(store, campusImports, {canReplace: values.replace});
  }
  for (const {settings, landmarks} of campusImports) {
    const verb = values.check ? 'Checked' : 'Imported';
    console.log(`${verb} ${settings.name} with ${landmarks.length} landmarks.`);
  }
}

importCampuses().catch((error: Error) => {
  console.error(`${error.message}\nNothing was imported.`);
  process.exitCode = 1;
});
