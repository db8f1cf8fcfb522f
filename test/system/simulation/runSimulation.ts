import assert from 'node:assert/strict';
import {
  changesPageSchema,
  DAY_MS,
  ENTITY_NAMES,
  PLAN_LIMITS,
  type RecordWrite,
  type SyncedRecord,
} from '@giebel/core';
import {
  buildCreateMutations,
  buildDeleteMutation,
  buildProperty,
} from '../../factories';
import { createSeededRandom } from '../../factories/seededRandom';
import type { TestServer } from '../../server/createTestServer';
import { registerTestUser } from '../../server/registerTestUser';
import { checkGuarantees } from './checkGuarantees';
import { createFaultyFetch } from './createFaultyFetch';
import { generateWrite } from './generateWrite';
import { SimulatedDevice } from './SimulatedDevice';

const STEP_COUNT = 150;
/** Access tokens expire about every 20 steps. */
const MAX_STEP_DURATION_MS = 90_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const FREE_PROPERTY_COUNT = PLAN_LIMITS.free.propertyCount;

function indexById(records: readonly SyncedRecord[]) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

/** Runs three devices of one free user through random edits and faults. Throws if a guarantee fails. */
export async function runSimulation(
  testServer: TestServer,
  seed: number,
): Promise<void> {
  const { server, clock } = testServer;
  const random = createSeededRandom(seed);
  const user = await registerTestUser(testServer, 'free');
  const savedWrites: RecordWrite[] = buildCreateMutations({
    property: Array.from({ length: FREE_PROPERTY_COUNT - 1 }, () =>
      buildProperty(),
    ),
  });
  await user.pushMutations(savedWrites);
  let isFaulty = false;

  async function pullServerRecords(): Promise<SyncedRecord[]> {
    return changesPageSchema
      .parse(await user.pullPage())
      .changes.flatMap(change => change.record ?? []);
  }

  async function editRecord({ store }: SimulatedDevice): Promise<void> {
    clock.advanceTime(1000);
    const write = generateWrite(store, random);
    if (write) {
      await store.commitWrites([write]);
      savedWrites.push(write);
    }
  }

  function retryRejections({ store }: SimulatedDevice): Promise<void> {
    return store.retryEntries(store.getOutboxSummary().rejectedEntries);
  }

  async function discardRejection({ store }: SimulatedDevice): Promise<void> {
    const [entry] = store.getOutboxSummary().rejectedEntries;
    if (entry) {
      assert.equal(entry.rejectionCode, 'property_limit_reached');
      await store.discardEntry(entry);
      savedWrites.push(
        buildDeleteMutation('property', entry.mutation.recordId),
      );
    }
  }

  const devices: SimulatedDevice[] = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) {
    const device: SimulatedDevice = new SimulatedDevice(
      await user.signInAgain(),
      { now: () => new Date(clock.now().getTime() + offsetMs) },
      createFaultyFetch({
        server,
        random,
        isFaulty: () => isFaulty,
        runConcurrentEdit: () => editRecord(device),
      }),
    );
    await device.launchApp();
    await device.runSyncCycle();
    devices.push(device);
  }

  const actions: ((device: SimulatedDevice) => Promise<void>)[] = [
    ...Array(12).fill(editRecord),
    ...Array(4).fill((device: SimulatedDevice) => device.runSyncCycle()),
    ...Array(2).fill((device: SimulatedDevice) =>
      device.crashDuringSync(random.nextInteger(4)),
    ),
    retryRejections,
    discardRejection,
  ];
  isFaulty = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    clock.advanceTime(random.nextInteger(MAX_STEP_DURATION_MS));
    await random.pickElement(actions)(random.pickElement(devices));
  }
  isFaulty = false;

  await user.signInAgain();
  const propertyCount = (await pullServerRecords()).filter(
    record => 'title' in record,
  ).length;
  assert.ok(
    propertyCount <= FREE_PROPERTY_COUNT,
    `The free account has ${propertyCount} properties`,
  );

  await user.setPlan('premium');
  for (const device of [...devices, ...devices]) {
    await retryRejections(device);
    await device.runSyncCycle();
  }
  const serverRecords = await pullServerRecords();
  checkGuarantees(savedWrites, serverRecords);
  for (const { store } of devices) {
    assert.deepEqual(store.getOutboxSummary(), {
      pendingCount: 0,
      rejectedEntries: [],
    });
    assert.deepEqual(
      indexById(ENTITY_NAMES.flatMap(entity => store.listRecords(entity))),
      indexById(serverRecords),
    );
  }
}
