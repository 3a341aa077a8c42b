// Element names are compared in lower case, because chains differ in capitalisation.

/** The elements that hold rows. Super-Pharm's `Line` serves all three types. */
export const ROW_CONTAINERS = new Map([
  ['items', { rowName: 'item', type: 'price' }],
  ['products', { rowName: 'product', type: 'price' }],
  ['promotions', { rowName: 'promotion', type: 'promotion' }],
  ['sales', { rowName: 'sale', type: 'promotion' }],
  ['stores', { rowName: 'store', type: 'store' }],
  ['branches', { rowName: 'branch', type: 'store' }],
  ['details', { rowName: 'line', type: null }],
]);

/** The spellings of each field that the importer reads. */
const FIELD_SPELLINGS = {
  feedId: ['chainid'],
  subChainNumber: ['subchainid'],
  storeNumber: ['storeid'],
  updateTime: [
    'priceupdatedate',
    'priceupdatetime',
    'promotionupdatedate',
    'promotionupdatetime',
    'lastupdatedate',
  ],

  itemCode: ['itemcode'],
  itemName: ['itemname', 'itemnm'],
  itemDescription: ['manufactureritemdescription', 'manufactureitemdescription'],
  manufacturer: ['manufacturername', 'manufacturename'],
  unit: ['unitqty'],
  quantity: ['quantity'],
  isWeighted: ['bisweighted', 'blsweighted', 'isweightedpromo'],
  itemPrice: ['itemprice'],

  promotionId: ['promotionid'],
  description: ['promotiondescription'],
  startDate: ['promotionstartdate', 'promotionstartdatetime'],
  startHour: ['promotionstarthour'],
  endDate: ['promotionenddate', 'promotionenddatetime'],
  endHour: ['promotionendhour'],
  days: ['promotiondays'],
  clubIds: ['clubid'],
  remarks: ['remark', 'remarks', 'additionalrestrictions'],
  isActive: ['additionalisactive'],
  isCoupon: ['additionaliscoupon', 'additionalscoupon'],

  giftCount: ['additionalgiftcount', 'additionalsgiftcount'],
  minimumPurchase: ['minpurchaseamnt', 'minpurchaseamount', 'minamount'],
  minimumBasket: ['additionalminbasketamount', 'additionalsminbasketamount'],
  redemptionLimit: ['redemptionlimit'],
  rewardType: ['rewardtype'],
  discountType: ['discounttype'],
  discountRate: ['discountrate'],
  discountedPrice: ['discountedprice'],
  minQuantity: ['minqty'],
  maxQuantity: ['maxqty'],
  isGift: ['isgiftitem'],
  giftPrice: ['giftitemprice'],

  subChainName: ['subchainname'],
  storeType: ['storetype'],
  storeName: ['storename'],
  address: ['address'],
  city: ['city'],
};

export const FIELDS_BY_ELEMENT_NAME = new Map(
  Object.entries(FIELD_SPELLINGS).flatMap(([field, names]) => names.map((name) => [name, field])),
);

/** Elements that every row or item repeats and the importer does not read. */
export const UNUSED_ELEMENT_NAMES = [
  'ItemType',
  'ItemId',
  'ItemStatus',
  'LastSaleDateTime',
  'ManufactureCountry',
  'UnitOfMeasure',
  'UnitOfMeasurePrice',
  'QtyInPackage',
  'AllowDiscount',
  'DiscountedPricePerMida',
];

/** Fields that can occur several times in a row. Their values are joined by line feeds. */
export const REPEATED_FIELDS = ['clubIds', 'remarks'];

/** Maps a list element inside a promotion row to the property that collects its children. */
export const LISTS_BY_ELEMENT_NAME = new Map([
  ['groups', 'groups'],
  ['promotionitems', 'items'],
  ['giftsitems', 'giftItems'],
]);

/** Returns the feed type that a row's fields indicate, or null. */
export function detectRowType(row) {
  if (row.promotionId !== undefined) {
    return 'promotion';
  }
  if (row.itemPrice !== undefined) {
    return 'price';
  }
  return row.storeName === undefined ? null : 'store';
}
