import {ledgerPaths} from '../../domain/documents/ledger';
import {queryOpenPaymentAlerts} from '../../domain/queries/payments';
import {backend, setUpBackend} from './handlerBackend';
import {attachTestGateway, type TestGateway} from './paymentFixtures';

/** The current test's gateway. */
export let gateway: TestGateway;

/** Call once at the top of a handler test file, instead of `setUpBackend`. */
export function setUpPaymentBackend(): void {
  setUpBackend();
  beforeEach(async () => {
    gateway = await attachTestGateway(backend);
  });
  afterEach(() => gateway.close());
}

export function getWallet(user: {id: string}) {
  return backend.store.getRequired(ledgerPaths.wallet(user.id));
}

export async function getAvailable(user: {id: string}) {
  return (await getWallet(user)).available;
}

export function getOpenAlerts() {
  return backend.store.query(queryOpenPaymentAlerts(backend.campus.id));
}

export function runJobAfter(durationMs: number, jobName: string) {
  backend.advanceClock(durationMs);
  return backend.runJob(jobName);
}
