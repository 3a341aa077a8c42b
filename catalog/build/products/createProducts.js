import { classifyItem } from '../../../core/classifier/classifyItem.js';
import { isMostlyWeighted } from './assignBarcodes.js';
import { chooseBrand } from './chooseBrand.js';
import { chooseName } from './chooseName.js';
import { chooseUnitSize } from './chooseUnitSize.js';
import { getProduceName } from './produce.js';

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
  const { category, isConfident } = classifyItem(name);
  return {
    barcode,
    name,
    brand: chooseBrand(items),
    unitSize: isWeighted ? null : chooseUnitSize(name, items),
    defaultCategory: isConfident ? category : null,
    isWeighted,
  };
}

/** Converts `assignBarcodes` groups to Products, leaving out those that no chain names. */
export function createProducts(groups) {
  return groups.map(createProduct).filter((product) => product !== null);
}
