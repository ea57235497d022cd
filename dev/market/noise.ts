import { createHash } from 'node:crypto';

// Every value is a pure function of a seed and a position. The market therefore has the same past after a restart or
// a change of the clock, which a sequential generator would not give.

export function createSeed(...parts: (string | number)[]): number {
  return createHash('sha256').update(parts.join(':')).digest().readInt32LE();
}

/** Returns a value in [0, 1), by MurmurHash3's finalizer. */
export function getUniformNoise(seed: number, index: number): number {
  let hash = seed + Math.imul(index, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a value in [-1, 1) that moves linearly between independent values at whole positions. */
export function getSmoothNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const fraction = position - index;
  return 2 * (getUniformNoise(seed, index) * (1 - fraction) + getUniformNoise(seed, index + 1) * fraction) - 1;
}

/** Approximates a random walk with steps of about 1, by summing smooth noise of wavelengths from 1 to 512. */
export function getRandomWalk(seed: number, position: number): number {
  let sum = 0;
  for (let wavelength = 1; wavelength <= 512; wavelength *= 2) {
    sum += Math.sqrt(wavelength) * getSmoothNoise(seed + wavelength * 7_919, (position + (seed % 512)) / wavelength);
  }
  return sum;
}
