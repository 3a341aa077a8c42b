import fc from 'fast-check';
import { getDistanceMeters } from '../core/geo.js';
import { isInServiceArea } from '../core/localities/index.js';
import { loadGeocoder } from './index.js';

const { geocodeAddress } = loadGeocoder();

describe('a street address', () => {
  test('gives a position, labels and a precision', () => {
    expect(geocodeAddress('דיזנגוף 50, תל אביב')).toEqual({
      lat: expect.closeTo(32.075, 2),
      lng: expect.closeTo(34.775, 2),
      label: 'דיזנגוף 50, תל אביב-יפו',
      labelEn: 'Dizengoff 50, Tel Aviv-Yafo',
      precision: 'house',
      isStreetUnmatched: false,
    });
  });

  test.each([
    ['the city first', 'תל אביב דיזנגוף 50'],
    ['an abbreviated city', 'דיזנגוף 50 ת"א'],
    ['initials with dots', 'דיזנגוף 50 ת.א.'],
    ['a street prefix and a preposition', "רח' דיזנגוף מס' 50 בתל אביב"],
    ['niqqud', 'דִּיזֶנְגּוֹף 50, תֵּל־אָבִיב'],
    ['direction marks', '\u200fדיזנגוף 50, \u202bתל אביב\u202c'],
    ['an apartment and a floor', 'דיזנגוף 50 קומה 3, דירה 12, תל אביב'],
    ['an apartment after a slash', 'דיזנגוף 50/4 תל אביב'],
    ['a postcode and the country', 'דיזנגוף 50, תל אביב - יפו 6433222, ישראל'],
    ['a typo in the street', 'דיזנגוך 50 תל אביב'],
    ['a typo in the city', 'דיזנגוף 50 תל אביג'],
    ['English', '50 Dizengoff St, Tel Aviv'],
    ['a free transliteration', 'Dizingof 50 TLV'],
  ])('is the same with %s', (description, address) => {
    expect(geocodeAddress(address)).toEqual(geocodeAddress('דיזנגוף 50, תל אביב'));
  });

  test('has street precision without a number', () => {
    expect(geocodeAddress('דיזנגוף, תל אביב').precision).toBe('street');
  });

  test('moves along the street with the number', () => {
    const [start, end] = ['הרצל 5 רחובות', 'הרצל 200 רחובות'].map(geocodeAddress);
    expect(getDistanceMeters(start, end)).toBeGreaterThan(1000);
  });

  test('is at the corner when it names two streets', () => {
    const corner = geocodeAddress('דיזנגוף פינת ארלוזורוב, תל אביב');
    expect(getDistanceMeters(corner, { lat: 32.0872, lng: 34.7746 })).toBeLessThan(100);
  });

  test.each([
    ['אילת 10 חולון', 'אילת 10, חולון'],
    ['חולון אילת 10', 'אילת 10, חולון'],
    ['הרצל 5 שדרות', 'הרצל 5, שדרות'],
    ['7059 5, נצרת', 'רחוב 7059 5, נצרת'],
    ['רחוב 7059 5 נצרת', 'רחוב 7059 5, נצרת'],
  ])('tells the street from the locality in %s', (address, label) => {
    expect(geocodeAddress(address).label).toBe(label);
  });
});

describe('an address that names the wrong locality', () => {
  test('is found just across the border, and labelled with its own locality', () => {
    expect(geocodeAddress('החילזון 3, תל אביב').label).toBe('החילזון 3, רמת גן');
  });

  test('matches only the locality when the street is far from the border', () => {
    expect(geocodeAddress('בוגרשוב 20, חולון').isStreetUnmatched).toBe(true);
  });
});

test('a site outranks a street that shares one of its words', () => {
  expect(geocodeAddress('רמת אביב 25, תל אביב').precision).toBe('site');
});

describe('a locality', () => {
  test('is found alone', () => {
    expect(geocodeAddress('ראשל"צ')).toMatchObject({
      label: 'ראשון לציון',
      precision: 'locality',
      isStreetUnmatched: false,
    });
  });

  test('is found with its type first', () => {
    expect(geocodeAddress('מושב בן שמן').label).toBe('בן שמן (מושב)');
  });

  test('is the answer for an unknown street, and says so', () => {
    expect(geocodeAddress('רחוב הדמיון הפרוע 5, חיפה')).toMatchObject({
      label: 'חיפה',
      precision: 'locality',
      isStreetUnmatched: true,
    });
  });

  test('gives the position of the district by which it was named', () => {
    expect(geocodeAddress('יפו').label).toBe('יפו, תל אביב-יפו');
  });
});

describe('an address without a locality', () => {
  test.each(['הרצל 10', 'יגאל אלון 57', 'שדרות ירושלים 20', 'בן יהודה'])(
    '%s gives candidates in several localities',
    (address) => {
      const { notFound, candidates } = geocodeAddress(address);
      expect(notFound).toBe(true);
      expect(new Set(candidates.map(({ label }) => label)).size).toBeGreaterThan(1);
    },
  );

  test('is found when only one locality has the place', () => {
    expect(geocodeAddress('דיזנגוף סנטר').label).toBe('דיזנגוף סנטר, תל אביב-יפו');
  });
});

describe('text that is no address in Israel', () => {
  test.each([
    'לונדון',
    'עמאן',
    'Paris, France',
    'Nazareth, Pennsylvania',
    'Haifa Street, Baghdad',
    'רחוב ירושלים 5, ברלין',
    'שדרות רוטשילד 1, פריז',
    'qwerty',
    'screen',
    'colon',
    'door',
    'איפה',
    'אור גדול מאוד',
    '12345',
    ' ',
  ])('"%s" is not found', (address) => {
    expect(geocodeAddress(address)).toEqual({ notFound: true });
  });

  test.each([undefined, 5, '', 'א'.repeat(201)])('%p is refused', (address) => {
    expect(() => geocodeAddress(address)).toThrow('1-200 characters');
  });
});

test('any mix of address words is rejected or inside the service area', () => {
  const words = [
    'הרצל',
    'תל',
    'אביב',
    'שדרות',
    'רחוב',
    'דירה',
    'א',
    '5',
    '0',
    ',',
    '-',
    'st',
    'יפו',
  ];
  const addresses = fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 8 });
  const property = fc.property(addresses, (addressWords) => {
    const answer = geocodeAddress(addressWords.join(' '));
    return answer.notFound === true || isInServiceArea(answer);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
