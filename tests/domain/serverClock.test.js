import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { DomainError } from '../../domain/errors.js';
import { MINUTE_MS } from '../../domain/time.js';
import { createTestDevice } from '../support/createTestDevice.js';

const START_TIME = Date.parse('2027-01-08T14:00:00Z');
const CLOCK_ERROR_MS = 10 * MINUTE_MS;

/** `sentTimes` holds the `occurredAt` of each attempt; `failures` fail the first ones. */
async function createDevice(testContext, { failures = [], ...options } = {}) {
  const clock = createFakeClock(START_TIME);
  const sentTimes = [];
  async function executeCommand({ input }) {
    sentTimes.push(input.occurredAt);
    if (failures.length > 0) throw new DomainError(failures.shift(), 'attempt failed');
  }
  const device = await createTestDevice(testContext, { clock, executeCommand, store: {}, user: {}, ...options });
  return { ...device, clock, sentTimes };
}

async function createVerifiedDevice(testContext, options) {
  const device = await createDevice(testContext, options);
  await device.api.executeQuery('getServerTime');
  return device;
}

test('a command made with a wrong clock before the first reply is sent with its true time', async (testContext) => {
  const device = await createDevice(testContext, { clockErrorMs: -CLOCK_ERROR_MS });
  await device.commands.createRetailSession();
  device.clock.advance(3 * MINUTE_MS);
  await device.goOnline();
  assert.deepEqual(device.sentTimes, [START_TIME]);
});

test('a clock that is set back during an outage does not move the timers', async (testContext) => {
  const device = await createVerifiedDevice(testContext);
  device.shiftClock(-CLOCK_ERROR_MS);
  assert.equal(device.serverClock.getNow(), START_TIME);
});

test('commands on both sides of setting the clock forward are sent with their true times', async (testContext) => {
  const device = await createVerifiedDevice(testContext);
  const session = await device.commands.createRetailSession();
  device.clock.advance(MINUTE_MS);
  device.shiftClock(CLOCK_ERROR_MS);
  await device.commands.holdSession(session);
  await device.goOnline();
  assert.deepEqual(device.sentTimes, [START_TIME, START_TIME + MINUTE_MS]);
});

test('time that the device sleeps during an outage still counts', async (testContext) => {
  const device = await createVerifiedDevice(testContext);
  device.sleep(30 * MINUTE_MS);
  await device.commands.createRetailSession();
  await device.goOnline();
  assert.deepEqual(device.sentTimes, [START_TIME + 30 * MINUTE_MS]);
});

test('a command made before the clock was changed keeps its time', async (testContext) => {
  const device = await createDevice(testContext);
  await device.commands.createRetailSession();
  device.shiftClock(CLOCK_ERROR_MS);
  await device.goOnline();
  assert.deepEqual(device.sentTimes, [START_TIME]);
});

test('a command is retried with the time of its first attempt', async (testContext) => {
  const device = await createDevice(testContext, { clockErrorMs: CLOCK_ERROR_MS, failures: ['TIMEOUT'] });
  await device.commands.createRetailSession();
  await device.goOnline();
  device.serverClock.applySample({ offsetMs: 0, marginMs: 0 });
  await device.goOnline();
  assert.deepEqual(device.sentTimes, [START_TIME, START_TIME]);
});
