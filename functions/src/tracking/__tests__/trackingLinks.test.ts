import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import express from 'express';
import type {Request} from 'firebase-functions/https';
import {campusPaths} from '@domain/documents/campus';
import {tripPaths, type TripReference} from '@domain/documents/trip';
import {HOUR_MS, MINUTE_MS} from '@domain/time';
import {LOOPBACK_HOST} from '../../../../dev/ports';
import {moveDriver, type DriverState} from '../../../../dev/seed/trips';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {trackTrip} from '../trackTrip';

setUpBackend();

let server: Server;

beforeAll(async () => {
  server = express()
    .use((request, response) => trackTrip(backend.dependencies, request as Request, response))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
});
beforeEach(() => {
  const {port} = server.address() as AddressInfo;
  backend.dependencies.settings.functionsBaseUrl = `http://${LOOPBACK_HOST}:${port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

async function createLink(requester: {id: string}, trip: TripReference) {
  return (await backend.call(requester, 'createTrackingLink', trip)).url;
}

async function shareDelivery(state: DriverState, description?: string) {
  const delivery = await backend.createDelivery(state, {description});
  return {...delivery, url: await createLink(delivery.sender, delivery.trip)};
}

async function readPage(url: string) {
  return (await fetch(url)).text();
}

async function readRefreshUrl(url: string) {
  return `${url}&version=${/data-version="(\w+)"/.exec(await readPage(url))![1]}`;
}

async function moveToLandmark(delivery: Awaited<ReturnType<typeof shareDelivery>>, id: string) {
  const landmark = await backend.store.getRequired(campusPaths.landmark(backend.campus.id, id));
  await moveDriver(backend.dependencies, delivery.driver, delivery.trip, landmark);
}

describe('a link', () => {
  test('has a token of 128 bits', async () => {
    const {url} = await shareDelivery('requested');

    expect(new URL(url).searchParams.get('token')).toMatch(/^[0-9a-f]{32}$/);
  });

  test('stays the same when it is shared again', async () => {
    const {sender, trip, url} = await shareDelivery('requested');

    expect(await createLink(sender, trip)).toBe(url);
  });

  test.each(['createTrackingLink', 'getTrackingLink', 'revokeTrackingLink'] as const)(
    '%s refuses the driver',
    async name => {
      const {driver, trip} = await shareDelivery('accepted');

      await expect(backend.call(driver, name, trip)).rejects.toMatchObject({
        code: 'permissionDenied',
      });
    },
  );

  test('cannot be created after the trip has ended', async () => {
    const {sender, trip} = await backend.createDelivery('completed');

    await expect(createLink(sender, trip)).rejects.toMatchObject({code: 'tripEnded'});
  });

  test('stays revoked when the sender creates a new one', async () => {
    const {sender, trip, url} = await shareDelivery('accepted');

    await backend.call(sender, 'revokeTrackingLink', trip);
    const newUrl = await createLink(sender, trip);

    expect((await fetch(url)).status).toBe(404);
    expect((await fetch(newUrl)).status).toBe(200);
  });

  test.each([
    [HOUR_MS - 1, 200],
    [HOUR_MS, 404],
  ])('%i ms after the trip ends answers %i', async (elapsedMs, expectedStatus) => {
    const {driver, trip, url} = await shareDelivery('in_progress');
    await backend.driveTrip(driver, trip, 'completed');
    backend.advanceClock(elapsedMs);

    expect((await fetch(url)).status).toBe(expectedStatus);
  });

  test.each(['', '?token=', '?token=a/b', `?token=${'0'.repeat(32)}`, '?token=a&token=b'])(
    'with the query "%s" explains that it does not work',
    async query => {
      const response = await fetch(`${backend.dependencies.settings.functionsBaseUrl}/${query}`);

      expect(response.status).toBe(404);
      expect(await response.text()).toContain('This link no longer works');
    },
  );
});

describe('the page', () => {
  test('shows the arrival time, the nearest landmark and the driver', async () => {
    const delivery = await shareDelivery('in_progress');
    await moveToLandmark(delivery, 'moremi-hall');

    const page = await readPage(delivery.url);

    for (const text of ['Arrives in 2 min', 'Near Moremi Hall', '<b>Tunde</b>', 'KJA-482XY']) {
      expect(page).toContain(text);
    }
  });

  test('shows no PIN, surname, amount or id', async () => {
    const {sender, driver, trip, url} = await shareDelivery('in_progress');
    await backend.store.update(tripPaths.pins(trip), {start: 'pickupPin', handover: 'deliveryPin'});

    const page = await readPage(url);

    const privateTexts = ['pickupPin', 'deliveryPin', 'Okafor', 'Adeyemi', 'Lawal', '₦'];
    for (const text of [...privateTexts, sender.id, driver.id, trip.tripId]) {
      expect(page).not.toContain(text);
    }
  });

  test('escapes markup in a description', async () => {
    const {url} = await shareDelivery('requested', '<b>Tom & "Jo"</b>');

    expect(await readPage(url)).toContain('&#60;b&#62;Tom &#38; &#34;Jo&#34;&#60;/b&#62;');
  });

  test('is under 20 KB with the longest description', async () => {
    const {url} = await shareDelivery('in_progress', '<'.repeat(200));

    expect(Buffer.byteLength(await readPage(url))).toBeLessThan(20_000);
  });

  test('shows the age of the last fix, and no arrival time, while the driver has no signal', async () => {
    const {url} = await shareDelivery('in_progress');
    backend.advanceClock(3 * MINUTE_MS);

    const page = await readPage(url);

    expect(page).toContain('Last seen near New Hall, 3 min ago');
    expect(page).not.toContain('Arrives in');
  });

  test('is live again when the driver’s signal returns', async () => {
    const delivery = await shareDelivery('in_progress');
    backend.advanceClock(3 * MINUTE_MS);

    await moveToLandmark(delivery, 'moremi-hall');

    expect(await readPage(delivery.url)).toContain('Near Moremi Hall</span><b>Live</b>');
  });

  test('tells the recipient until when the driver waits, in campus time', async () => {
    const delivery = await shareDelivery('in_progress');
    await moveToLandmark(delivery, 'faculty-of-science');

    await backend.call(delivery.driver, 'markArrivedAtDropoff', delivery.trip);

    expect(await readPage(delivery.url)).toMatch(/Collect it at Faculty of Science by 10:10\sam/);
  });

  test('follows a ride too', async () => {
    const {rider, trip} = await backend.createRide('in_progress');

    const page = await readPage(await createLink(rider, trip));

    expect(page).toContain('Ada is riding to Faculty of Science.');
  });

  test('is neither cached nor indexed, and sends no referrer', async () => {
    const {url} = await shareDelivery('requested');

    expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('a refresh', () => {
  test('has no body while nothing has changed', async () => {
    const {url} = await shareDelivery('in_progress');

    expect((await fetch(await readRefreshUrl(url))).status).toBe(204);
  });

  test('returns only the content, in under 3 KB, after the driver moves', async () => {
    const delivery = await shareDelivery('in_progress');
    const refreshUrl = await readRefreshUrl(delivery.url);
    await moveToLandmark(delivery, 'moremi-hall');

    const content = await readPage(refreshUrl);

    expect(content).toMatch(/^<main.*Near Moremi Hall/);
    expect(Buffer.byteLength(content)).toBeLessThan(3000);
  });
});
