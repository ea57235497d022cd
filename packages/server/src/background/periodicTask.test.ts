import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startPeriodicTask } from './periodicTask';

const logger = { error: vi.fn() };

describe('startPeriodicTask', () => {
  it('executes again after a failure', async () => {
    const run = vi.fn(() => Promise.reject(new Error('unavailable')));

    const task = startPeriodicTask({ name: 'test', intervalMs: 1, logger, run });
    onTestFinished(() => task.stop());

    await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
  });

  it('aborts and awaits the execution in progress when it stops', async () => {
    let hasEnded = false;
    async function waitForAbort(signal: AbortSignal) {
      await once(signal, 'abort');
      hasEnded = true;
    }

    await startPeriodicTask({ name: 'test', intervalMs: 60_000, logger, run: waitForAbort }).stop();

    expect(hasEnded).toBe(true);
  });
});
