import { parseAmount, parseFlag, parseNumber } from './fields.js';
import { formatIsoTime, parseIsraelEndTime, parseIsraelTime } from './israelTime.js';
import { memoize } from './memoize.js';

const PUBLIC_CLUB_PATTERN = /^0+(?![\d.])/;
const DAYS_PER_WEEK = 7;

const WHOLE_DAY_HOUR_PATTERN = /^(00:0[01]|23:59)/;

const parseStart = memoize((text) => formatIsoTime(parseIsraelTime(...text.split('|'))));
const parseEnd = memoize((text) => formatIsoTime(parseIsraelEndTime(...text.split('|'))));

function joinDateAndHour(date = '', hour = '00:00') {
  return `${date}|${hour}`;
}

/** True for an hour field that neither bounds the whole day nor repeats the time in its date. */
function isDailyHour(hour, dateTime = '') {
  return (
    hour !== undefined &&
    !WHOLE_DAY_HOUR_PATTERN.test(hour) &&
    dateTime.includes('T') &&
    !dateTime.includes(`T${hour.slice(0, 5)}`)
  );
}

/** True when a promotion runs only on some days of the week or in some hours of the day. */
function hasSchedule(row) {
  return (
    (row.days !== undefined && row.days.split(',').length < DAYS_PER_WEEK) ||
    isDailyHour(row.startHour, row.startDate) ||
    isDailyHour(row.endHour, row.endDate)
  );
}

/**
 * `grouped`: the current layout, with terms per item inside groups. `flat`: terms once, then item
 * codes. `itemized`: terms per item without groups. `line`: one row per promotion and item.
 */
function detectLayout(row) {
  if (row.groups !== undefined) {
    return 'grouped';
  }
  if (row.itemCode !== undefined) {
    return 'line';
  }
  return row.items?.[0].rewardType === undefined ? 'flat' : 'itemized';
}

function hasEqualTerms(first, second) {
  return (
    first.rewardType === second.rewardType &&
    first.minQuantity === second.minQuantity &&
    first.maxQuantity === second.maxQuantity &&
    first.discountRate === second.discountRate &&
    first.discountedPrice === second.discountedPrice &&
    first.isWeighted === second.isWeighted &&
    first.isGift === second.isGift &&
    first.giftPrice === second.giftPrice
  );
}

function createItemSet(fields, item) {
  return {
    rewardType: parseNumber(fields.rewardType),
    minQuantity: parseNumber(fields.minQuantity) || null,
    maxQuantity: parseNumber(fields.maxQuantity) || null,
    discountType: parseNumber(fields.discountType),
    discountRate: parseNumber(fields.discountRate) || null,
    discountedPrice: parseAmount(fields.discountedPrice) || null,
    giftCount: parseNumber(fields.giftCount) || null,
    isWeighted: parseFlag(fields.isWeighted),
    isGift: parseFlag(item.isGift),
    giftPrice: parseAmount(item.giftPrice) || null,
    itemCodes: [],
  };
}

/** Collects each run of `items` with equal terms into a set. `sharedFields` are a flat row's terms. */
function createItemSets(items, sharedFields = null) {
  const itemSets = [];
  let firstItem = null;
  for (const item of items.filter(({ itemCode }) => itemCode !== undefined)) {
    if (firstItem === null || !hasEqualTerms(firstItem, item)) {
      firstItem = item;
      itemSets.push(createItemSet(sharedFields ?? item, item));
    }
    itemSets.at(-1).itemCodes.push(item.itemCode);
  }
  return itemSets;
}

function createGroup(sources, itemSets) {
  const amounts = sources.flatMap((source) => [source.minimumPurchase, source.minimumBasket]);
  const minimumBasket = amounts.reduce((max, text) => Math.max(max, parseAmount(text)), 0);
  return { minimumBasket: minimumBasket || null, itemSets };
}

function createGroups(row, layout) {
  if (layout === 'grouped') {
    return row.groups.map((group) => createGroup([row, group], createItemSets(group.items ?? [])));
  }
  if (layout === 'itemized') {
    return [createGroup([row, ...row.items], createItemSets(row.items))];
  }
  const giftItems = (row.giftItems ?? []).map((item) => ({ ...item, isGift: '1' }));
  const items = layout === 'line' ? [row] : [...(row.items ?? []), ...giftItems];
  return [createGroup([row], createItemSets(items, row))];
}

/**
 * Converts a promotion row to a record, or to `{ promotionId, reason }`. The record states the
 * terms as published, with amounts in agorot; the build decides what they mean.
 */
export function createPromotionRecord(row) {
  if (row.promotionId === undefined) {
    return { promotionId: null, reason: 'missing PromotionID' };
  }
  const startsAt = parseStart(joinDateAndHour(row.startDate, row.startHour));
  const endsAt = parseEnd(joinDateAndHour(row.endDate, row.endHour));
  if ((row.startDate && startsAt === null) || (row.endDate && endsAt === null)) {
    return {
      promotionId: row.promotionId,
      reason: `invalid period "${row.startDate ?? ''}" to "${row.endDate ?? ''}"`,
    };
  }
  const layout = detectLayout(row);
  return {
    promotionId: row.promotionId,
    description: row.description ?? '',
    remarks: row.remarks ?? '',
    layout,
    startsAt,
    endsAt,
    updateTime: parseIsraelTime(row.updateTime ?? ''),
    isActive: row.isActive === undefined || parseFlag(row.isActive),
    isClubOnly: (row.clubIds ?? '0').split('\n').some((id) => !PUBLIC_CLUB_PATTERN.test(id)),
    isCoupon: parseFlag(row.isCoupon),
    hasSchedule: hasSchedule(row),
    redemptionLimit: parseNumber(row.redemptionLimit) || null,
    groups: createGroups(row, layout),
  };
}
