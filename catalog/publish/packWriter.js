import { createHash } from 'node:crypto';
import { constants, deflateRawSync } from 'node:zlib';
import { computeChecksum, encodePack } from '../../core/pack/container.js';

/** Firestore's limit is 1,048,576 bytes for a whole document. */
const MAX_PACK_LENGTH = 1_000_000;
const DIGEST_LENGTH = 16;
const STRATEGIES = [constants.Z_DEFAULT_STRATEGY, constants.Z_HUFFMAN_ONLY, constants.Z_RLE];

/** Back-references shrink text but enlarge columns of small numbers, so each strategy is tried. */
function deflateSmallest(bytes) {
  return STRATEGIES.map((strategy) => deflateRawSync(bytes, { strategy })).reduce(
    (smallest, candidate) => (candidate.length < smallest.length ? candidate : smallest),
  );
}

/** Returns `addPack(content) -> packId`, and `packs`, the Map of id to data that it fills. */
export function createPackWriter() {
  const packs = new Map();

  function addPack(content) {
    const data = encodePack(content, deflateSmallest);
    if (data.length > MAX_PACK_LENGTH) {
      throw new RangeError(`A pack has ${data.length} bytes; the limit is ${MAX_PACK_LENGTH}.`);
    }
    const digest = createHash('sha256').update(data).digest('hex').slice(0, DIGEST_LENGTH);
    const packId = digest + computeChecksum(data);
    packs.set(packId, data);
    return packId;
  }

  return { packs, addPack };
}
