import fc from 'fast-check';
import type {CollectionReference} from 'firebase-admin/firestore';
import type {CallableName} from '@domain/callables';
import type {UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {createHandlerBackend, type HandlerBackend} from '../../../dev/testing/handlerBackend';
import {callableDefinitions} from '../modules';
import {
  generateOversized,
  generateWrongType,
  listRequestFields,
  type RequestField,
} from './requestFields';

const SEED = 20270113;
const CALLABLE_NAMES = Object.keys(callableDefinitions) as CallableName[];

let backend: HandlerBackend;
/** Passes every access check, so that each request reaches validation. */
let admin: UserAccount;
let initialState: object;

async function listVersions(collections: CollectionReference[]): Promise<string[]> {
  const references = (await Promise.all(collections.map(list => list.listDocuments()))).flat();
  const versions = references.map(async reference => [
    `${reference.path} ${(await reference.get()).updateTime?.valueOf()}`,
    ...(await listVersions(await reference.listCollections())),
  ]);
  return (await Promise.all(versions)).flat();
}

async function readState() {
  return {
    documentVersions: await listVersions(await backend.store.firestore.listCollections()),
    authUsers: (await backend.dependencies.auth.listUsers()).users.map(user => user.toJSON()),
    sentCount: backend.messages.length + backend.pushes.length,
  };
}

/** `<code>: <message>` for a named error, and a description of any other outcome. */
function getOutcome(user: UserAccount | null, name: CallableName, request: unknown) {
  return backend.call(user, name, request as never).then(
    () => 'accepted',
    error => (error instanceof OyenkoError ? `${error.code}: ${error.message}` : `${error}`),
  );
}

/** Describes each generated value that its callable did not refuse with the name of its field. */
async function findUnrefusedFields(
  generateValues: (field: RequestField) => fc.Arbitrary<unknown> | null,
  valueCount: number,
) {
  const problems: string[] = [];
  for (const name of CALLABLE_NAMES) {
    const {schema, access} = callableDefinitions[name];
    const checks = listRequestFields(schema).flatMap((field, index) => {
      const values = generateValues(field);
      const samples = values ? fc.sample(values, {seed: SEED + index, numRuns: valueCount}) : [];
      // An admin's `campusId` is checked for access before it is validated.
      const isCampusId = field.path === 'campusId';
      const expectedPattern =
        isCampusId && access === 'admin'
          ? /^permissionDenied/
          : new RegExp(`^invalidRequest: (.*; )?${field.path}[:.]`);
      return samples.map(async value => {
        const request = field.createRequest(value) as object;
        const campus = !isCampusId && 'campusId' in request ? {campusId: admin.campusId} : {};
        const outcome = await getOutcome(admin, name, {...request, ...campus});
        if (!expectedPattern.test(outcome)) {
          problems.push(`${name}, ${field.path}: ${outcome.slice(0, 200)}`);
        }
      });
    });
    await Promise.all(checks);
  }
  return problems;
}

beforeAll(async () => {
  backend = await createHandlerBackend();
  admin = await backend.createAdmin({balance: 500_000, vehicle: {}});
  initialState = await readState();
});

afterAll(() => backend.dispose());

test('refuses a value of the wrong type in any field of any callable, and changes nothing', async () => {
  expect(await findUnrefusedFields(generateWrongType, 3)).toEqual([]);
  expect(await readState()).toEqual(initialState);
});

test('refuses an oversized value in any field of any callable, and changes nothing', async () => {
  expect(await findUnrefusedFields(generateOversized, 1)).toEqual([]);
  expect(await readState()).toEqual(initialState);
});

test('refuses a request that is not an object, and changes nothing', async () => {
  const values = fc.oneof(fc.string(), fc.integer(), fc.boolean(), fc.array(fc.jsonValue()));
  const requests = [undefined, null, ...fc.sample(values, {seed: SEED, numRuns: 3})];

  for (const name of CALLABLE_NAMES) {
    const outcomes = await Promise.all(requests.map(request => getOutcome(admin, name, request)));
    const isAdminCall = callableDefinitions[name].access === 'admin';
    const expectedCode = isAdminCall ? 'permissionDenied' : 'invalidRequest';
    expect([name, outcomes]).toEqual([
      name,
      requests.map(() => expect.stringMatching(expectedCode)),
    ]);
  }

  expect(await readState()).toEqual(initialState);
});

test('refuses a signed-out caller everywhere except at sign-in, and changes nothing', async () => {
  const requests = fc.sample(fc.jsonValue(), {seed: SEED, numRuns: 5});
  const openNames = new Set<string>();

  for (const name of CALLABLE_NAMES) {
    for (const request of requests) {
      if (!(await getOutcome(null, name, request)).startsWith('unauthenticated')) {
        openNames.add(name);
      }
    }
  }

  expect([...openNames]).toEqual(['requestSignInCode', 'verifySignInCode']);
  expect(await readState()).toEqual(initialState);
});
