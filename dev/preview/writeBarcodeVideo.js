import { writeFile } from 'node:fs/promises';

const WIDTH = 1280;
const HEIGHT = 720;
const MODULE_WIDTH = 2;
const BAR_HEIGHT = 120;
const [BLACK, WHITE, NEUTRAL_CHROMA] = [16, 235, 128];

// EAN-13: each digit's L code, and the code sets of the left half, which encode the first digit.
// prettier-ignore
const L_CODES = [
  '0001101', '0011001', '0010011', '0111101', '0100011',
  '0110001', '0101111', '0111011', '0110111', '0001011',
];
// prettier-ignore
const LEFT_CODE_SETS = [
  'LLLLLL', 'LLGLGG', 'LLGGLG', 'LLGGGL', 'LGLLGG',
  'LGGLLG', 'LGGGLL', 'LGLGLG', 'LGLGGL', 'LGGLGL',
];

const getRCode = (digit) => L_CODES[digit].replace(/./g, (bit) => 1 - bit);
const getGCode = (digit) => [...getRCode(digit)].reverse().join('');

/** Returns the 95 modules of an EAN-13 symbol, with '1' for a bar. */
function encodeEan13([firstDigit, ...digits]) {
  const leftCodes = digits
    .slice(0, 6)
    .map((digit, index) =>
      LEFT_CODE_SETS[firstDigit][index] === 'L' ? L_CODES[digit] : getGCode(digit),
    );
  return ['101', ...leftCodes, '01010', ...digits.slice(6).map(getRCode), '101'].join('');
}

/** Writes a one-frame Y4M video of a centred EAN-13 symbol, for Chromium's fake camera. */
export async function writeBarcodeVideo(filePath, digits) {
  const barRow = Buffer.from(
    [...encodeEan13(digits)].flatMap((bit) =>
      Array(MODULE_WIDTH).fill(bit === '1' ? BLACK : WHITE),
    ),
  );
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = (HEIGHT - BAR_HEIGHT) / 2; y < (HEIGHT + BAR_HEIGHT) / 2; y += 1) {
    barRow.copy(luma, y * WIDTH + (WIDTH - barRow.length) / 2);
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(filePath, [header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}
