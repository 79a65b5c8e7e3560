import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {changeAdminRole} from '../functions/src/admin/adminRole';
import {DocumentStore} from '../functions/src/core/DocumentStore';

const USAGE =
  'Usage: npm run admin:role -- <grant|revoke> <e-mail or phone> --campus <campus id> --project <project id>';

async function setAdminRole(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {project: {type: 'string'}, campus: {type: 'string'}},
    allowPositionals: true,
  });
  // A phone number typed with spaces arrives as several arguments.
  const [action, ...addressParts] = positionals;
  const address = addressParts.join(' ');
  if (
    (action !== 'grant' && action !== 'revoke') ||
    !address ||
    !values.campus ||
    !values.project
  ) {
    throw new Error(USAGE);
  }
  const app = initializeApp({projectId: values.project});
  const store = new DocumentStore(getFirestore(app), {now: Date.now});
  const {user, campusIds} = await changeAdminRole(
    {store, auth: getAuth(app)},
    {action, address, campusId: values.campus},
  );
  console.log(`${user.name} administers: ${campusIds.join(', ') || 'no campus'}`);
}

setAdminRole().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
