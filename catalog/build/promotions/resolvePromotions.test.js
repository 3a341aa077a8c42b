import { priceOffer } from '../../../core/promotion.js';
import { formatPromotionFeed, formatXml } from '../../../dev/testing/feedFixtures.js';
import { parseFeedXml } from '../../parse/parseFeed.js';
import { resolvePromotions } from './resolvePromotions.js';

const AS_OF = '2026-10-21T09:00:00.000Z';
const ItemCode = '7290000176420';

const createTerms = (RewardType, MinQty, DiscountedPrice, fields) => ({
  RewardType,
  MinQty,
  DiscountedPrice,
  ...fields,
});
const createGroup = (terms, fields) => ({
  ...fields,
  PromotionItems: { PromotionItem: { ItemCode, ...terms } },
});
const createBasketGroup = (MinPurchaseAmount) =>
  createGroup({ ItemCode: '0000000000000', RewardType: 0, MinQty: 1 }, { MinPurchaseAmount });

function formatRow(PromotionDescription, fields) {
  return formatPromotionFeed([{ PromotionID: 1, PromotionDescription, ...fields }]);
}

const formatGroups = (description, groups, fields) =>
  formatRow(description, { ...fields, Groups: { Group: groups } });
const formatGrouped = (description, terms, fields) =>
  formatGroups(description, [createGroup(terms)], fields);
const formatFlat = (description, terms, items = [{ ItemCode }]) =>
  formatRow(description, { ...terms, PromotionItems: { Item: items } });

function formatLine(PromotionDescription, { RewardType, ...terms }) {
  const Line = {
    ItemCode,
    RewardType,
    PromotionId: 1,
    PromotionDetails: { PromotionDescription, ...terms },
  };
  return formatXml({ OrderXml: { Envelope: { Header: { Details: { Line } } } } });
}

const perUnit = (price) => ({ price, isWeighted: false });
const perKilogram = (price) => ({ price, isWeighted: true });

function resolve(xml, item) {
  const { promotionsByCode } = resolvePromotions(
    parseFeedXml(xml).records,
    new Map([[ItemCode, item]]),
    AS_OF,
  );
  return promotionsByCode.get(ItemCode) ?? [];
}

function expectPromotion(xml, item, expected) {
  const defaults = { bundleQuantity: 1, minQuantity: 1, maxQuantity: null, condition: null };
  expect(resolve(xml, item)).toMatchObject([{ ...defaults, ...expected }]);
}

const BASKET_75 = { condition: 'minimumBasket', minimumBasket: 7500 };

describe('rows published in the current layout', () => {
  test.each([
    [
      '2ב26 חטיפי קראנצי',
      createTerms(10, 2, 26),
      perUnit(2290),
      { bundleQuantity: 2, bundlePrice: 2600 },
    ],
    ['42.90 קפסולות כביסה', createTerms(3, 1, 42.9), perUnit(5490), { bundlePrice: 4290 }],
    ['200ב30 גבינת גאודה', createTerms(10, 0.2, 30), perKilogram(17900), { bundlePrice: 15000 }],
    ['159 רוקפור', createTerms(3, 0.01, 159), perKilogram(18900), { bundlePrice: 15900 }],
    ['מיץ ענבים ב11.90', createTerms(3, 1, 11.9), perUnit(1390), { bundlePrice: 1190 }],
    [
      'ערמונים 3 ב 10',
      createTerms(1, 3, 10),
      perUnit(390),
      { bundleQuantity: 3, bundlePrice: 1000 },
    ],
    [
      'שוקית עוף 2קג ב32',
      createTerms(1, 1.9, 30.4),
      perKilogram(2490),
      { minQuantity: 2, bundlePrice: 1600 },
    ],
    ['סלמי 400 ג ב 19.9', createTerms(1, 0.4, 19.9), perKilogram(5900), { bundlePrice: 4975 }],
  ])('%s', (description, terms, item, expected) => {
    expectPromotion(formatGrouped(description, terms), item, expected);
  });

  test('a multi-buy leaves the price of one unit unchanged', () => {
    const promotions = resolve(
      formatGrouped('2ב26 חטיפי קראנצי', createTerms(10, 2, 26)),
      perUnit(2290),
    );
    expect(priceOffer({ price: 2290, promotions }, 1, Date.parse(AS_OF)).total).toBe(2290);
  });

  test.each([
    ['קופון מסטיק אורביט -מתנה', createTerms(2, 1, undefined, { DiscountRate: 100 })],
    ['20ש -קופון', createTerms(0, 1, 5)],
  ])('the coupon %s gives no price', (description, terms) => {
    expect(
      resolve(formatGrouped(description, terms, { AdditionalIsCoupon: 1 }), perUnit(1290)),
    ).toEqual([]);
  });

  test('a dummy group after the items is a minimum basket', () => {
    const xml = formatGroups('3ב100 חיתולי פמפרס', [
      createGroup(createTerms(10, 3, 100)),
      createBasketGroup(75),
    ]);
    expectPromotion(xml, perUnit(4590), { bundleQuantity: 3, bundlePrice: 10000, ...BASKET_75 });
  });

  test('a redemption limit is a cap', () => {
    const groups = [createBasketGroup(75), createGroup(createTerms(3, 1, 9.9))];
    const xml = formatGroups('מרכך כביסה ב9.90 מעל 75 מו3', groups, { RedemptionLimit: 3 });
    expectPromotion(xml, perUnit(1690), { bundlePrice: 990, maxQuantity: 3, ...BASKET_75 });
  });

  test('the second unit at 50% is a bundle of two', () => {
    const xml = formatGroups('השני ב 50%', [
      createGroup(createTerms(0, 1, 37.9)),
      createGroup(createTerms(10, 1, 18.95)),
    ]);
    expectPromotion(xml, perUnit(3790), { bundleQuantity: 2, bundlePrice: 5685 });
  });

  test('1+1 is two units for the price of one', () => {
    const groups = [
      createGroup(createTerms(0, 1, 11.9)),
      createGroup(createTerms(1, 1, undefined, { DiscountRate: 100 })),
    ];
    expectPromotion(formatGroups('בייגלה 1+1 מתנה', groups), perUnit(1190), {
      bundleQuantity: 2,
      bundlePrice: 1190,
    });
  });

  test('a minimum basket can be on the only group', () => {
    const terms = createTerms(1, 3, 60, { DiscountedPricePerMida: 60 });
    const xml = formatGroups('3ב60 כרעיים עוף מעל 100', [
      createGroup(terms, { MinPurchaseAmount: 100 }),
    ]);
    expectPromotion(xml, perKilogram(2490), {
      bundleQuantity: 3,
      bundlePrice: 6000,
      condition: 'minimumBasket',
      minimumBasket: 10000,
    });
  });

  test.each([
    ['וודקה 59.9 - מועדון', createTerms(3, 1, 59.9), perUnit(7690), 5990],
    ['צלעות כבש 1 קג ב 99.90', createTerms(3, 0.1, 99.9), perKilogram(11990), 9990],
  ])('%s is for club members', (description, terms, item, bundlePrice) => {
    expectPromotion(formatGrouped(description, terms, { ClubID: 1 }), item, {
      bundlePrice,
      condition: 'club',
    });
  });
});

describe('rows published in the older layouts', () => {
  test.each([
    [
      'יין 2ב70',
      createTerms(1, 2, 69.9, { DiscountedPricePerMida: 34.65 }),
      perUnit(3650),
      { bundleQuantity: 2, bundlePrice: 6990 },
    ],
    [
      'דלורית ב3 מוגבל ל3',
      createTerms(1, 0.01, 3, { MaxQty: 3 }),
      perKilogram(590),
      { bundlePrice: 300, maxQuantity: 3 },
    ],
    [
      'מוס לחתול 2+1',
      createTerms(7, 3, undefined, { AdditionalGiftCount: 1 }),
      perUnit(450),
      { bundleQuantity: 3, bundlePrice: 900 },
    ],
    [
      'פלסטר השני ב 50%',
      createTerms(9, 2, undefined, { DiscountRate: 5000 }),
      perUnit(690),
      { bundleQuantity: 2, bundlePrice: 1035 },
    ],
    [
      'כנפית 2קג ב-35',
      createTerms(1, 1.9, 17.5),
      perKilogram(1990),
      { minQuantity: 2, bundlePrice: 1750 },
    ],
    [
      'לברק 2 ק"ג ב-130 ש"ח',
      createTerms(1, 2, 130),
      perKilogram(7990),
      { bundleQuantity: 2, bundlePrice: 13000 },
    ],
    [
      'כפכפים 25% הנחה',
      createTerms(2, 1, undefined, { DiscountRate: '25.00' }),
      perUnit(7990),
      { bundlePrice: 5993 },
    ],
    [
      '35 ש"ח הנחה',
      createTerms(3, 1, undefined, { DiscountType: 1, DiscountRate: 3500 }),
      perUnit(9990),
      { bundlePrice: 6490 },
    ],
    [
      '2ב10.30 פקדון קולה',
      createTerms(10, 2, 10.9),
      perUnit(750),
      { bundleQuantity: 2, bundlePrice: 1090 },
    ],
  ])('%s', (description, terms, item, expected) => {
    expectPromotion(formatFlat(description, terms), item, expected);
  });

  test('an item that is its own gift has a price per kilogram and a cap in grams', () => {
    const items = [
      { ItemCode, IsGiftItem: 0 },
      { ItemCode, IsGiftItem: 1, GiftItemPrice: 59.9 },
    ];
    const xml = formatFlat(
      'פילה סלמון ב59.90 מעל 75',
      createTerms(6, 3000, undefined, { MinPurchaseAmnt: 75 }),
      items,
    );
    expectPromotion(xml, perKilogram(8990), { bundlePrice: 5990, maxQuantity: 3, ...BASKET_75 });
  });

  test.each([
    ['טואלט דאק 1+1', createTerms(7, 2, 6.45), 1290, 1290],
    ['תחליב רחצה 2 ב-20', createTerms(1, 2, 20), 1490, 2000],
    ['מגבונים השני ב-10 ¤', createTerms(8, 2, 10), 2790, 3790],
  ])('%s, one row per item', (description, terms, price, bundlePrice) => {
    expectPromotion(formatLine(description, terms), perUnit(price), {
      bundleQuantity: 2,
      bundlePrice,
    });
  });

  test('terms on items without groups give a price per unit', () => {
    const xml = formatRow('8.33 פסטה ברילה', createGroup(createTerms(3, 3, 8.33)));
    expectPromotion(xml, perUnit(990), { bundleQuantity: 3, bundlePrice: 2499 });
  });
});

describe('conditions stated only in the description', () => {
  test.each([
    ['קופון שמפו ב9.90', { condition: 'coupon' }],
    ['שמפו 9.90 מועדון', { condition: 'club' }],
    ['שמפו ב9.90 מעל 75', BASKET_75],
    ['שמפו ב9.90 מוגבל ל2', { maxQuantity: 2 }],
  ])('%s', (description, expected) => {
    expectPromotion(formatFlat(description, createTerms(1, 1, 9.9)), perUnit(1490), {
      bundlePrice: 990,
      ...expected,
    });
  });

  test.each([
    'מחברות ב9.90',
    'משקה מוגז ב9.90',
    'צלחות מעלי דקל ב9.90',
    'סלמי סרוולט ב9.90',
    'שמפו 3 ב-1 9.90',
  ])('%s has none', (description) => {
    expectPromotion(formatFlat(description, createTerms(1, 1, 9.9)), perUnit(1490), {
      bundlePrice: 990,
    });
  });
});

describe('promotions that change no price', () => {
  const discount = createTerms(3, 1, 9.9);
  const otherItem = { ItemCode: '7290000066318' };

  test.each([
    [
      'a payment voucher',
      formatGrouped('תו זהב 5% הנחה', createTerms(2, 1, 14.16, { DiscountRate: 5 })),
    ],
    ['a gift', formatGrouped('מתנה', createTerms(2, 1, undefined, { DiscountRate: 100 }))],
    [
      'a reward for buying another product',
      formatGroups('', [createGroup({ ...otherItem, RewardType: 0 }), createGroup(discount)]),
    ],
    [
      'a meal deal',
      formatGroups('', [createGroup({ ...otherItem, ...discount }), createGroup(discount)]),
    ],
    ['a last unit price given as the total', formatFlat('השני ב10', createTerms(1, 2, 10))],
    [
      'a till message',
      formatLine('הצגת תעודת זהות', createTerms(9, 2, undefined, { DiscountRate: 100 })),
    ],
    ['a price that the description contradicts', formatFlat('שמפו ב12.90', discount)],
    ['a basket whose amount is cut off', formatFlat('שמפו ב9.90 מעל', discount)],
    [
      'a rate of unknown scale',
      formatFlat('הנחה', createTerms(2, 1, undefined, { DiscountRate: 50 })),
    ],
    ['a price above the regular price', formatGrouped('', createTerms(3, 1, 19.9))],
    ['an offer for some days of the week', formatGrouped('', discount, { PromotionDays: '5,6' })],
    ['an offer for some hours', formatGrouped('מאפים בשעות הערב', discount)],
    [
      'an offer with a daily start hour',
      formatGrouped('', discount, {
        PromotionStartDateTime: '2026-10-01T00:00:00',
        PromotionStartHour: '19:00',
      }),
    ],
    ['an expired offer', formatGrouped('', discount, { PromotionEndDate: '2026-10-20' })],
    ['a future offer', formatGrouped('', discount, { PromotionStartDate: '2026-10-22' })],
    ['an inactive offer', formatGrouped('', discount, { AdditionalIsActive: 0 })],
  ])('%s', (_, xml) => {
    expect(resolve(xml, perUnit(1490))).toEqual([]);
  });
});

test('an end hour that repeats the end time is not a daily window', () => {
  const xml = formatGrouped('', createTerms(3, 1, 9.9), {
    PromotionEndDateTime: '2026-11-01T02:59:00',
    PromotionEndHour: '02:59:00.000',
  });
  expectPromotion(xml, perUnit(1490), { bundlePrice: 990 });
});

test('a promotion carries the end of its last day', () => {
  const xml = formatGrouped('', createTerms(3, 1, 9.9), {
    PromotionEndDateTime: '2026-10-21T00:00:00',
  });
  expect(resolve(xml, perUnit(1490))[0].endsAt).toBe('2026-10-21T20:59:59.000Z');
});
