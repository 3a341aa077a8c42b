import { loadGeocoder } from './index.js';

const geocoder = loadGeocoder();
const geocodeBranch = (fields) =>
  geocoder.geocodeBranch({ city: '0', address: '', name: '', ...fields });

describe('with a city', () => {
  test.each(['5000', '05000', 'תל אביב', 'תל-אביב יפו', 'ת"א'])('reads the city %s', (city) => {
    expect(geocodeBranch({ city, address: '50 דיזנגוף' })).toEqual({
      lat: expect.closeTo(32.075, 2),
      lng: expect.closeTo(34.775, 2),
      precision: 'house',
      city: 'תל אביב-יפו',
    });
  });

  test('finds a mall', () => {
    expect(geocodeBranch({ city: '7400', address: 'קניון עיר ימים' }).precision).toBe('site');
  });

  test('uses the name when the address is a placeholder', () => {
    const branch = { city: '5000', address: 'unknown', name: 'אקספרס דיזנגוף' };
    expect(geocodeBranch(branch).precision).toBe('street');
  });

  test('does not read the city in the address as a street', () => {
    const branch = { city: '7400', address: 'נתניה', name: 'דיל נתניה' };
    expect(geocodeBranch(branch).precision).toBe('locality');
  });

  test('keeps the city when the name is a distant locality', () => {
    expect(geocodeBranch({ city: '4000', name: 'אילת' }).city).toBe('חיפה');
  });
});

describe('with a name that contradicts the city', () => {
  test.each([
    [
      'a city and the street',
      { city: 'תל אביב', name: 'כפר סבא- ויצמן', address: 'ויצמן 113' },
      'כפר סבא',
    ],
    [
      'a city that has the street',
      { city: '4000', name: 'אור עקיבא', address: 'הכרמל 1' },
      'אור עקיבא',
    ],
    ['a city, with no address', { city: 'רמת גן', name: 'אקספרס הוד השרון' }, 'הוד השרון'],
  ])('follows a name that is %s', (description, fields, city) => {
    expect(geocodeBranch(fields).city).toBe(city);
  });

  test.each([
    ['a street of the city', { city: 'רמת גן', name: 'ירושלים', address: 'הרצל 40' }],
    ['the street of the address', { city: 'חולון', name: 'ירושלים', address: 'שדרות ירושלים 20' }],
    ['a road to another city', { city: 'קריית אתא', name: 'דרך חיפה', address: 'העצמאות 10' }],
    ['a corner', { city: 'בת ים', name: 'ירושלים - בלפור', address: 'בלפור 50' }],
    ['both cities', { city: 'נשר', name: 'חיפה - נשר', address: 'דרך בר יהודה 147' }],
    ['a city that lacks the street', { city: 'חיפה', name: 'כפר סבא', address: 'מוריה 100' }],
  ])('keeps the city when the name is %s', (description, fields) => {
    expect(geocodeBranch(fields).city).toBe(fields.city);
  });
});

describe('without a city', () => {
  test.each([
    ['the name', { address: 'הרצל 40', name: 'דיל רחובות' }, 'רחובות'],
    ['the address', { address: 'הרצל 40, נתניה', name: 'מרכז' }, 'נתניה'],
    ['a village in the name', { address: 'unknown', name: 'סניף נהלל' }, 'נהלל'],
    [
      'a neighbourhood by the street',
      { address: 'אבן גבירול 100', name: 'ככר רבין' },
      'תל אביב-יפו',
    ],
    ['a site that only one city has', { name: 'קניון עיר ימים' }, 'נתניה'],
  ])('infers it from %s', (description, fields, city) => {
    expect(geocodeBranch(fields).city).toBe(city);
  });

  test.each([
    ['a street of many cities', { address: 'הרצל 40', name: 'הרצל' }],
    ['a street named after a city', { address: 'שדרות ירושלים 20', name: 'ירושלים' }],
    ['a street whose last word is a village', { address: 'יגאל אלון 20' }],
    ['a road between two cities', { address: 'כביש עפולה נצרת' }],
    ['a village that shares its name with a neighbourhood', { name: 'רמות' }],
    ['no text', { city: undefined, address: undefined, name: undefined }],
  ])('returns null for %s', (description, fields) => {
    expect(geocodeBranch(fields)).toBeNull();
  });
});
