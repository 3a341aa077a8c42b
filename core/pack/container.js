/* global atob, btoa */
import { inflateSync, strFromU8, strToU8 } from 'fflate';

// A pack's content is `{ text, columns }`: a string and arrays of non-negative integers. Each is
// deflated on its own, so that it gets its own Huffman table, and the sections are joined as
// base64. Firestore's bytes type is avoided: its React Native build passes every byte as an
// argument of one call, which overflows the stack for a large value.

export const PACK_FORMAT = 1;

const SECTION_SEPARATOR = '.';
const CHECKSUM_LENGTH = 8;

/** Encodes LEB128 varints. Division replaces bit shifts because barcodes exceed 32 bits. */
function encodeVarints(values) {
  const bytes = [];
  for (const value of values) {
    if (!Number.isSafeInteger(value) || value < 0) {
      throw new RangeError(`A pack column holds non-negative integers, received ${value}.`);
    }
    let remainder = value;
    while (remainder >= 128) {
      bytes.push((remainder % 128) + 128);
      remainder = Math.floor(remainder / 128);
    }
    bytes.push(remainder);
  }
  return Uint8Array.from(bytes);
}

function decodeVarints(bytes) {
  const values = [];
  const byteCount = bytes.length;
  for (let offset = 0; offset < byteCount; offset += 1) {
    let value = bytes[offset];
    if (value >= 128) {
      value -= 128;
      let scale = 1;
      do {
        offset += 1;
        scale *= 128;
        value += (bytes[offset] & 127) * scale;
      } while (bytes[offset] >= 128);
    }
    values.push(value);
  }
  return values;
}

/** Returns the string that a pack document stores. `deflate` maps bytes to raw DEFLATE bytes. */
export function encodePack({ text = '', columns = [] }, deflate) {
  return [strToU8(text), ...columns.map(encodeVarints)]
    .map((bytes) => btoa(strFromU8(deflate(bytes), true)))
    .join(SECTION_SEPARATOR);
}

export function decodePack(data) {
  const [text, ...columns] = data
    .split(SECTION_SEPARATOR)
    .map((section) => inflateSync(strToU8(atob(section), true)));
  return { text: strFromU8(text), columns: columns.map(decodeVarints) };
}

/** Returns the 32-bit FNV-1a hash of `data` in hexadecimal. It ends every pack's id. */
export function computeChecksum(data) {
  const { imul } = Math;
  const { length } = data;
  let hash = 0x811c9dc5;
  for (let index = 0; index < length; index += 1) {
    hash = imul(hash ^ data.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

/** True when `data` is the content that `packId` names. */
export function isPackIntact(packId, data) {
  return typeof data === 'string' && packId.endsWith(computeChecksum(data));
}
