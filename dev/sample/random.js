import { createHash } from 'node:crypto';
import { xoroshiro128plus } from 'pure-rand';

/** Returns a random stream that depends only on `keys`, so streams can be created in any order. */
export function createRandom(...keys) {
  const generator = xoroshiro128plus(
    createHash('sha256').update(keys.join('/')).digest().readInt32LE(0),
  );

  /** Uniform in the open interval (0, 1). */
  const nextFloat = () => ((generator.unsafeNext() >>> 0) + 0.5) / 2 ** 32;
  const nextInteger = (min, max) => min + Math.floor(nextFloat() * (max - min + 1));

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    /** Standard normal, by the Box-Muller transform. */
    nextNormal: () => Math.sqrt(-2 * Math.log(nextFloat())) * Math.cos(2 * Math.PI * nextFloat()),
    pickUniform: (values) => values[nextInteger(0, values.length - 1)],
    /** Picks with Zipf's law: the probability of a value is about inverse to its index plus 3. */
    pickZipf: (values) => values[Math.floor(3 * (1 + values.length / 3) ** nextFloat()) - 3],
  };
}
