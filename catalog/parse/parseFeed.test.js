import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { formatShekels } from '../../core/money.js';
import {
  createFileWriter,
  formatPriceFeed,
  formatPromotionFeed,
  formatStoresFeed,
  formatXml,
} from '../../dev/testing/feedFixtures.js';
import { MAX_FEED_BYTES } from './decodeFeed.js';
import { parseFeedFile, parseFeedXml } from './parseFeed.js';

const writeFiles = createFileWriter();
const MILK = { ItemCode: '07290004131074', ItemName: 'חלב', ItemPrice: '7.28' };
const MILK_XML = formatPriceFeed([MILK]);

async function parseBytes(bytes) {
  return parseFeedFile(join(await writeFiles({ 'feed.gz': bytes }), 'feed.gz'));
}

function parsePriceRow(fields) {
  return parseFeedXml(formatPriceFeed([{ ...MILK, ...fields }]));
}

function parsePromotionRow(fields) {
  return parseFeedXml(formatPromotionFeed([{ PromotionID: 1, ...fields }]));
}

const createEnvelope = (Line) => ({
  OrderXml: { Envelope: { ChainId: 1, StoreId: '083', Header: { Details: { Line } } } },
});

describe('containers and encodings', () => {
  const hebrewBytes = Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-8"?>${MILK_XML.replace('חלב', '\xe7\xec\xe1')}`,
    'latin1',
  );

  test.each([
    ['gzip', gzipSync(MILK_XML)],
    ['ZIP named .gz', zipSync({ 'feed.xml': new Uint8Array(Buffer.from(MILK_XML)) })],
    ['UTF-8 with a byte order mark', `\ufeff${MILK_XML}`],
    ['UTF-16LE', Buffer.from(`\ufeff${MILK_XML}`, 'utf16le')],
    ['ISO-8859-8', hebrewBytes],
  ])('reads %s', async (_, bytes) => {
    expect(await parseBytes(bytes)).toEqual(parseFeedXml(MILK_XML));
  });

  test.each([
    ['truncated or corrupt gzip', gzipSync(MILK_XML).subarray(0, 40)],
    ['truncated or corrupt ZIP', Buffer.from('PK\x03\x04 cut')],
    ['an HTML page', '<!DOCTYPE html><html><body>Login</body></html>'],
    ['an HTML page', '<!-- login -->\n<html><body><br></body></html>'],
    ['unknown dialect', formatXml({ Root: { Items: '', Goods: { Good: MILK } } })],
    ['malformed XML', MILK_XML.replace('</Items>', '')],
    ['empty file', ''],
    ['unknown dialect', formatXml({ Root: { Goods: { Good: MILK } } })],
    ['unknown dialect', formatXml({ Root: { Items: { Article: MILK } } })],
    ['unknown dialect', formatXml({ Root: { Items: { Item: { Sku: 1, Cost: 2 } } } })],
    ['unknown dialect', formatXml({ Root: { Items: { Item: { ItemCode: 1, Cost: 2 } } } })],
  ])('names the file and the cause: %s', async (cause, bytes) => {
    await expect(parseBytes(bytes)).rejects.toThrow(`feed.gz: ${cause}`);
  });

  test('refuses gzip data that expands past the limit', async () => {
    const member = gzipSync(Buffer.alloc(MAX_FEED_BYTES / 20));
    await expect(parseBytes(Buffer.concat(Array(21).fill(member)))).rejects.toThrow('200 MB');
  });

  test('refuses a ZIP entry that declares a size past the limit', async () => {
    const bytes = Buffer.from(zipSync({ 'feed.xml': new Uint8Array(100) }, { level: 0 }));
    const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(MAX_FEED_BYTES + 1, sizeOffset);
    await expect(parseBytes(bytes)).rejects.toThrow('200 MB');
  });
});

describe('prices', () => {
  test.each([
    [
      'Items',
      { root: { StoreId: 83, Items: { Item: { ...MILK, ItemName: undefined, ItemNm: 'חלב' } } } },
    ],
    ['Products', { Prices: { StoreID: '0083', Products: { Product: MILK } } }],
    ['OrderXml', createEnvelope(MILK)],
  ])('reads the %s dialect', (_, document) => {
    expect(parseFeedXml(formatXml(document))).toMatchObject({
      type: 'price',
      storeNumber: 83,
      rowCount: 1,
      records: [{ itemCode: '07290004131074', name: 'חלב', price: 728 }],
    });
  });

  test.each(['bIsWeighted', 'BisWeighted', 'blsWeighted'])(
    '%s overrides the unit fields',
    (name) => {
      const { records } = parsePriceRow({ [name]: 1, UnitQty: 'גרם', Quantity: 100 });
      expect(records[0]).toMatchObject({ isWeighted: true, unitSize: null });
    },
  );

  test.each([
    ['גרמים', '1500.00', '1.5 kg'],
    ['מ"ל', '330', '330 ml'],
    ['ליטר', '0.75', '750 ml'],
    ['גרם', '1', null],
    ['לא ידוע', '500', null],
  ])('reads the size %s %s as %s', (UnitQty, Quantity, expected) => {
    expect(parsePriceRow({ UnitQty, Quantity }).records[0].unitSize).toBe(expected);
  });

  test('decodes entities and CDATA in a name', () => {
    expect(parsePriceRow({ ItemName: 'M&amp;<![CDATA[M <1>]]>' }).records[0].name).toBe('M&M <1>');
  });

  test.each([
    ['0.00', 'zero price'],
    ['-5', 'negative price'],
    ['7,28', 'ItemPrice "7,28" is not a decimal number'],
  ])('rejects the price %s with a reason', (ItemPrice, reason) => {
    expect(parsePriceRow({ ItemPrice })).toMatchObject({
      rowCount: 1,
      records: [],
      rejected: [{ rowNumber: 1, reason }],
    });
  });

  test('every amount in agorot survives a round trip', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000_000 }), (agorot) => {
        expect(parsePriceRow({ ItemPrice: formatShekels(agorot) }).records[0].price).toBe(agorot);
      }),
      { seed: 1 },
    );
  });

  test('a document cut at any point is refused', () => {
    fc.assert(
      fc.property(fc.nat(MILK_XML.length - 1), (length) => {
        expect(() => parseFeedXml(MILK_XML.slice(0, length))).toThrow('malformed XML');
      }),
      { seed: 1 },
    );
  });
});

describe('files without rows', () => {
  test('take their type from the container element', () => {
    expect(parseFeedXml('<Root><Promotions Count="0"/></Root>')).toMatchObject({
      type: 'promotion',
      rowCount: 0,
    });
  });

  test('take their type from the name when there is only an envelope', () => {
    const xml = formatXml({ OrderXml: { Envelope: { ChainId: 1, StoreId: 350, BikoretNo: 1 } } });
    expect(parseFeedXml(xml, 'PromoFull7290172900007-350-202410030634.xml').type).toBe('promotion');
  });
});

describe('promotions', () => {
  test.each([
    [{ ClubID: '0 - כלל הלקוחות' }, false],
    [{ Clubs: { ClubId: 0 } }, false],
    [{ ClubID: '(2=מועדון אשראי|2=מועדון אפליקציה)' }, true],
    [{ AdditionalRestrictions: { Clubs: { Clubid: [1, 2] } } }, true],
  ])('reads the club field %j', (fields, isClubOnly) => {
    expect(parsePromotionRow(fields).records[0].isClubOnly).toBe(isClubOnly);
  });

  test("does not count a flat promotion's items as rows", () => {
    const feed = parsePromotionRow({
      PromotionItems: { Item: [{ ItemCode: 1 }, { ItemCode: 2 }] },
    });
    expect(feed.rowCount).toBe(1);
    expect(feed.records[0].groups[0].itemSets[0].itemCodes).toEqual(['1', '2']);
  });

  test('rejects an unreadable end date instead of leaving the promotion open-ended', () => {
    expect(parsePromotionRow({ PromotionEndDate: '31.12' }).rejected[0].reason).toContain('31.12');
  });
});

describe('stores', () => {
  const store = { StoreID: '007', StoreName: 'מרכז', Address: 'הרצל 1', City: '5000' };

  test('reads every subchain', () => {
    const { records } = parseFeedXml(
      formatStoresFeed({ 1: [store], 5: [{ ...store, StoreID: 8 }] }),
    );
    expect(records.map(({ subChainNumber }) => subChainNumber)).toEqual([1, 5]);
  });

  test.each([
    ['ABAP', { 'asx:abap': { 'asx:values': { CHAINID: 42, STORES: { STORE: store } } } }],
    ['Branches', { Store: { Branches: { Branch: { ChainID: 42, ...store } } } }],
    ['OrderXml', { OrderXml: { Envelope: { ChainId: 42, Header: { Details: { Line: store } } } } }],
  ])('reads the %s dialect', (_, document) => {
    expect(parseFeedXml(formatXml(document))).toMatchObject({
      type: 'store',
      feedId: '42',
      records: [{ storeNumber: 7, name: 'מרכז', address: 'הרצל 1', city: '5000' }],
    });
  });
});
