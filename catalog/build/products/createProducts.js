import { classifyItem } from '../../../core/classifier/classifyItem.js';
import { parseUnitSize } from '../../../core/unitSize.js';
import { isMostlyWeighted } from './assignBarcodes.js';
import { chooseBrand } from './chooseBrand.js';
import { chooseName } from './chooseName.js';
import { chooseUnitSize } from './chooseUnitSize.js';
import { getProduceName } from './produce.js';

/** Removes a final number that repeats the size without its unit. */
function removeBareAmount(name, unitSize) {
  const suffix = ` ${parseUnitSize(unitSize)?.amount}`;
  return /\d\d$/.test(suffix) && name.endsWith(suffix) ? name.slice(0, -suffix.length) : name;
}

/** Geresh and gershayim are right-to-left characters, so they stay beside their word in any layout. */
function applyHebrewPunctuation(text) {
  return text.replace(/(?<=[א-ת])"(?=[א-ת])/g, '״').replace(/(?<=[א-ת])'/g, '׳');
}

function createProduct({ barcode, produceId, items }) {
  if (produceId !== null) {
    const name = getProduceName(produceId);
    return {
      barcode,
      name,
      brand: null,
      unitSize: null,
      defaultCategory: 'produce',
      isWeighted: true,
    };
  }
  const name = chooseName(items);
  if (name === null) {
    return null;
  }
  const isWeighted = isMostlyWeighted(items);
  const brand = chooseBrand(items);
  const unitSize = isWeighted ? null : chooseUnitSize(name, items);
  const { category, isConfident } = classifyItem(name);
  return {
    barcode,
    name: applyHebrewPunctuation(removeBareAmount(name, unitSize)),
    brand: brand && applyHebrewPunctuation(brand),
    unitSize,
    defaultCategory: isConfident ? category : null,
    isWeighted,
  };
}

/** Converts `assignBarcodes` groups to Products, leaving out those that no chain names. */
export function createProducts(groups) {
  return groups.map(createProduct).filter((product) => product !== null);
}
