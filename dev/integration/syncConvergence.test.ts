import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createChartSettings, getAccountRoute, INITIAL_CHART_DEFAULTS, type SyncRecord } from '@phin/core';
import { RequestError } from '@phin/mobile/src/api/requestError';
import type { AppRuntime } from '@phin/mobile/src/runtime/appRuntime';
import {
  createChartSettingsCollection,
  createDrawingCollection,
  watchlistCollection,
} from '@phin/mobile/src/sync/collections';
import { deleteRecords, getRecords, saveRecords, type RecordContent } from '@phin/mobile/src/sync/records';
import { createCollectionQueryKey, type SyncedCollection } from '@phin/mobile/src/sync/syncedCollection';
import { uploadQueuedEdits } from '@phin/mobile/src/sync/uploadEdits';
import { countQueuedEdits } from '@phin/mobile/src/sync/userQueue';
import { createTestDrawing } from '@phin/mobile/src/testing/syncFixtures';
import { createTestDevice, type TestDevice } from '@phin/mobile/src/testing/testDevice';
import { createTemporaryDatabase } from '@phin/server/testing/localPostgres';
import { createTestServer } from '@phin/server/testing/testServer';
import { createTestUser } from '@phin/server/testing/testUser';

// This test runs the app's edit queue against the real server, so it lives outside both packages.

/** One record whose content carries a revision number. */
interface TrackedRecord {
  collection: SyncedCollection<SyncRecord>;
  /** Deletes the record when `revision` is undefined. */
  writeRevision: (runtime: AppRuntime, revision: number | undefined) => void;
  readRevision: (runtime: AppRuntime) => number | undefined;
}

function trackRecord<Item extends SyncRecord>(
  collection: SyncedCollection<Item>,
  createContent: (revision: number) => RecordContent<Item>,
  getRevision: (record: Item) => number | undefined,
): TrackedRecord {
  const { id } = createContent(0);
  return {
    collection,
    writeRevision: (runtime, revision) =>
      revision === undefined
        ? deleteRecords(runtime, collection, [id])
        : saveRecords(runtime, collection, [createContent(revision)]),
    readRevision: (runtime) =>
      getRecords(runtime, collection)
        .filter((record) => record.id === id)
        .map(getRevision)[0],
  };
}

const DELETABLE_RECORDS = ['first', 'second'].flatMap((id) => [
  trackRecord(
    watchlistCollection,
    (order) => ({ id, name: id, order, symbols: [] }),
    ({ order }) => order,
  ),
  trackRecord(
    createDrawingCollection('VNM'),
    (revision) => ({ ...createTestDrawing(id), text: `${revision}` }),
    ({ text }) => Number(text),
  ),
]);
const SETTINGS_RECORD = trackRecord(
  createChartSettingsCollection('VNM'),
  (period) => ({ id: 'VNM', settings: createChartSettings({ ...INITIAL_CHART_DEFAULTS, mas: [period] }) }),
  ({ settings }) => settings.mas[0],
);
const RECORDS = [...DELETABLE_RECORDS, SETTINGS_RECORD];

const deviceIndex = fc.constantFrom(0, 1);
const stepArbitrary = fc.oneof(
  fc.record({ deviceIndex, action: fc.constant('save'), recordIndex: fc.nat(RECORDS.length - 1) }),
  fc.record({ deviceIndex, action: fc.constant('delete'), recordIndex: fc.nat(DELETABLE_RECORDS.length - 1) }),
  fc.record({ deviceIndex, action: fc.constantFrom('upload', 'uploadWithoutResponse', 'download', 'restart') }),
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const NETWORK_ACTIONS = {
  upload: ({ runtime }, userId) => uploadQueuedEdits(runtime, userId),
  uploadWithoutResponse({ runtime }, userId) {
    const callRoute: AppRuntime['api']['callRoute'] = async (route, request) => {
      await runtime.api.callRoute(route, request);
      throw new RequestError('network_error', 'the response was lost');
    };
    return uploadQueuedEdits({ ...runtime, api: { ...runtime.api, callRoute } }, userId);
  },
  async download({ runtime: { api, queryClient } }, userId) {
    const downloads = RECORDS.map(({ collection }) =>
      queryClient.query({
        queryKey: createCollectionQueryKey(userId, collection),
        queryFn: ({ signal }) => collection.fetchRecords(api, signal),
        staleTime: 0,
      }),
    );
    await Promise.all(downloads);
  },
  restart: (device) => device.restartApp(),
} satisfies Record<string, (device: TestDevice, userId: string) => Promise<unknown>>;

/** Returns the function that executes `steps` on two devices of a new user, and then lets both reconnect. */
async function startSimulator() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const server = await createTestServer({ databaseUrl: database.url });
  const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

  return async function executeSteps(steps: Step[], clockSkewsMs: [number, number]) {
    const user = await createTestUser(server);
    const session = { token: user.token, user: await user.callRoute(getAccountRoute) };
    const devices = [await createTestDevice(session, apiUrl), await createTestDevice(session, apiUrl)] as const;
    const lastWrittenRevisions = RECORDS.map((): number | undefined => undefined);

    for (const [stepIndex, step] of steps.entries()) {
      const device = devices[step.deviceIndex];
      server.clock.advanceTime(1_000);
      device.runtime.clock.getTime = () => server.clock.getTime() + clockSkewsMs[step.deviceIndex];
      if (!('recordIndex' in step)) {
        await NETWORK_ACTIONS[step.action](device, user.id);
        continue;
      }
      const record = RECORDS[step.recordIndex]!;
      if (step.action === 'delete' && record.readRevision(device.runtime) === undefined) continue;
      const revision = step.action === 'save' ? 100 + stepIndex : undefined;
      record.writeRevision(device.runtime, revision);
      lastWrittenRevisions[step.recordIndex] = revision;
    }

    for (const device of devices) await NETWORK_ACTIONS.upload(device, user.id);
    for (const device of devices) await NETWORK_ACTIONS.download(device, user.id);
    const deviceStates = devices.map(({ runtime }) => ({
      revisions: RECORDS.map((record) => record.readRevision(runtime)),
      queuedEditCount: countQueuedEdits(runtime.storage, user.id),
    }));
    return { deviceStates, lastWrittenRevisions };
  };
}

describe('two devices after any order of edits, restarts and reconnects', { timeout: 120_000 }, () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  it('both hold the last write of each record', async () => {
    const executeSteps = await startSimulator();

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { deviceStates, lastWrittenRevisions } = await executeSteps(steps, [0, 0]);
      const expectedState = { revisions: lastWrittenRevisions, queuedEditCount: 0 };
      expect(deviceStates).toEqual([expectedState, expectedState]);
    });

    await fc.assert(property, { seed: 1, numRuns: 20 });
  });

  it('converge even when their clocks are uncorrected', async () => {
    const executeSteps = await startSimulator();
    const skewArbitrary = fc.constantFrom(-millisecondsInDay, -1_500, 0, 1_500, millisecondsInDay);

    const property = fc.asyncProperty(stepsArbitrary, fc.tuple(skewArbitrary, skewArbitrary), async (steps, skews) => {
      const { deviceStates } = await executeSteps(steps, skews);
      const expectedState = { revisions: deviceStates[0]?.revisions, queuedEditCount: 0 };
      expect(deviceStates).toEqual([expectedState, expectedState]);
    });

    await fc.assert(property, { seed: 2, numRuns: 20 });
  });
});
