import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a version 4 UUID. Hermes has no `crypto`, and these ids are not secrets. */
export function createId() {
  const random = Uint8Array.from({ length: UUID_BYTE_COUNT }, () => Math.random() * 256);
  return v4({ random });
}
