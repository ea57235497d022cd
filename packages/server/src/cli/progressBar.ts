import { Presets, SingleBar } from 'cli-progress';

import type { ImportProgress } from '../modules/imports';

/** Draws a bar on standard error while `callback` runs. It draws nothing unless that stream is a terminal. */
export async function runWithProgressBar<Result>(
  callback: (onProgress: (progress: ImportProgress) => void) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar({ format: '{bar} {percentage}% {stage}', clearOnComplete: true }, Presets.shades_classic);
  bar.start(1, 0, { stage: 'Reading the file' });
  try {
    return await callback((progress) => {
      if (progress.stage === 'reading') bar.update(progress.byteOffset / progress.byteCount);
      else bar.update(1, { stage: 'Writing to the database' });
    });
  } finally {
    bar.stop();
  }
}
