/* global atob, btoa */
import { inflateSync, strFromU8, strToU8 } from 'fflate';
import { decodeJson, encodeJson } from './hebrewJson.js';

// A pack's content is `{ json, columns }`: any JSON value, and arrays of non-negative integers. Each
// is a section "<byte count>:<base64 of the deflated bytes>" with its own Huffman table, and the
// sections are joined by dots. Firestore's bytes type is avoided: its React Native build passes
// every byte as an argument of one call, which overflows the stack for a large value.

export const PACK_FORMAT = 1;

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
  const byteCount = bytes.length;
  const values = new Array(byteCount);
  let valueCount = 0;
  let offset = 0;
  while (offset < byteCount) {
    let value = bytes[offset++];
    if (value >= 128) {
      value -= 128;
      let scale = 1;
      let byte;
      do {
        byte = bytes[offset++];
        scale *= 128;
        value += (byte & 127) * scale;
      } while (byte >= 128);
    }
    values[valueCount++] = value;
  }
  values.length = valueCount;
  return values;
}

/** Returns the string that a pack document stores. `deflate` maps bytes to raw DEFLATE bytes. */
export function encodePack({ json, columns = [] }, deflate) {
  return [encodeJson(json), ...columns.map(encodeVarints)]
    .map((bytes) => `${bytes.length}:${btoa(strFromU8(deflate(bytes), true))}`)
    .join('.');
}

export function decodePack(data) {
  const [jsonBytes, ...columns] = data.split('.').map((section) => {
    const [byteCount, base64] = section.split(':');
    const out = new Uint8Array(Number(byteCount));
    return out.length === 0 ? out : inflateSync(strToU8(atob(base64), true), { out });
  });
  return { json: decodeJson(jsonBytes), columns: columns.map(decodeVarints) };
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
