import { readFile } from 'node:fs/promises';
import path from 'node:path';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

async function renderFigure(imagePath, width) {
  const source = `data:image/png;base64,${await readFile(imagePath, 'base64')}`;
  return `<figure style="margin: 0; width: ${width}px">
    <figcaption style="padding-bottom: 4px">${path.basename(imagePath, '.png')}</figcaption>
    <img src="${source}" width="${width}" style="display: block; border-radius: 20px">
  </figure>`;
}

/** Tiles the images, each `width` pixels wide, into `<pathPrefix>-1.png` and on; returns the paths. */
export async function writeContactSheets({ browser, imagePaths, width, pathPrefix }) {
  const page = await browser.newPage();
  const sheetPaths = [];
  for (let offset = 0; offset < imagePaths.length; offset += IMAGES_PER_SHEET) {
    const sheetImagePaths = imagePaths.slice(offset, offset + IMAGES_PER_SHEET);
    const figures = await Promise.all(
      sheetImagePaths.map((imagePath) => renderFigure(imagePath, width)),
    );
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`<main style="display: inline-grid; gap: 12px; padding: 12px;
      grid-template-columns: repeat(${columnCount}, auto); background: #b9b2af;
      font: 15px sans-serif">${figures.join('')}</main>`);

    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
