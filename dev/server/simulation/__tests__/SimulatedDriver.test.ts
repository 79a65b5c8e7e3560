import {tripPaths} from '@domain/documents/trip';
import {backend, setUpBackend} from '../../../testing/handlerBackend';
import {SimulatedDriver} from '../SimulatedDriver';

setUpBackend();

async function runTicks(driver, tickCount, isAccepting) {
  for (let index = 0; index < tickCount; index++) {
    backend.advanceClock(2000);
    await driver.tick(isAccepting);
  }
}

test.each(['bookRide', 'bookDelivery'])(
  'a trip from %s is completed within a minute',
  async book => {
    const user = await backend.createDriver();
    const trip = await backend[book](await backend.createRider());

    await runTicks(new SimulatedDriver(backend.dependencies, user, backend.campus), 30, true);

    expect((await backend.getTrip(trip)).state).toBe('completed');
  },
);

test('a driver who stops accepting finishes the trip and goes offline', async () => {
  const {driver: user, trip} = await backend.createRide('in_progress');

  await runTicks(new SimulatedDriver(backend.dependencies, user, backend.campus), 15, false);

  expect((await backend.getTrip(trip)).state).toBe('completed');
  expect(await backend.store.get(tripPaths.presence(user.id))).toBeNull();
});
