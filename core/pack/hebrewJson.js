// JSON in ISO-8859-8, with other characters as JSON escapes. A Hebrew letter takes one byte instead
// of UTF-8's two, and decoding needs no TextDecoder, which Hermes lacks.

const UNENCODABLE_CHARACTERS = /[\u0080-\u05cf\u05eb-\uffff]/g;
const ALEF_BYTE = 0xe0;
const HEBREW_OFFSET = 0x5d0 - ALEF_BYTE;

/** Bounds the argument count of one `String.fromCharCode` call. */
const CODES_PER_CALL = 4096;

const CODES_BY_BYTE = Uint16Array.from({ length: 256 }, (_, byte) =>
  byte >= ALEF_BYTE ? byte + HEBREW_OFFSET : byte,
);

export function encodeJson(value) {
  const text = JSON.stringify(value).replace(
    UNENCODABLE_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return new Uint8Array(text.length).map((_, index) => {
    const code = text.charCodeAt(index);
    return code < ALEF_BYTE ? code : code - HEBREW_OFFSET;
  });
}

export function decodeJson(bytes) {
  const parts = [];
  for (let start = 0; start < bytes.length; start += CODES_PER_CALL) {
    const chunk = bytes.subarray(start, start + CODES_PER_CALL);
    const codes = new Array(chunk.length);
    for (let index = chunk.length - 1; index >= 0; index -= 1) {
      codes[index] = CODES_BY_BYTE[chunk[index]];
    }
    parts.push(String.fromCharCode.apply(null, codes));
  }
  return JSON.parse(parts.join(''));
}
