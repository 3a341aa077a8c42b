/** Barcodes of the sample, named by the panel state they show at the first position within 5 km. */
export const SHOWCASE_DIGITS = {
  plain: '7290110001018',
  promotion: '7290110002022',
  bundle: '7290110003036',
  club: '7290110004040',
  conditions: '7290110005054',
  longName: '7290110006068',
  outsideRadius: '7290110007072',
  farAway: '7290110008086',
  unknown: '7290001234563',
  weightLabel: '2001234007504',
};

export const SHOWCASE_BARCODES = [
  { digits: SHOWCASE_DIGITS.plain, label: 'Milk: regular prices' },
  { digits: SHOWCASE_DIGITS.promotion, label: 'Tahini: promotion' },
  { digits: SHOWCASE_DIGITS.bundle, label: 'Pasta: multi-buy' },
  { digits: SHOWCASE_DIGITS.club, label: 'Coffee: club price' },
  { digits: SHOWCASE_DIGITS.conditions, label: 'Laundry gel: cap, coupon, minimum basket' },
  { digits: SHOWCASE_DIGITS.longName, label: 'Granola: long name' },
  { digits: SHOWCASE_DIGITS.outsideRadius, label: 'Kugel: sold just outside 5 km' },
  { digits: SHOWCASE_DIGITS.farAway, label: 'Olive oil: sold only in Haifa' },
  { digits: SHOWCASE_DIGITS.unknown, label: 'Unknown product' },
  { digits: SHOWCASE_DIGITS.weightLabel, label: 'In-store weight label' },
];

export const SHOWCASE_POSITIONS = [
  { label: 'Tel Aviv', lat: 32.0809, lng: 34.7806 },
  { label: 'Ramat Gan', lat: 32.0823, lng: 34.8141 },
  { label: 'Jerusalem', lat: 31.7784, lng: 35.2066 },
  { label: 'Haifa', lat: 32.8047, lng: 34.9886 },
  { label: 'Beersheba', lat: 31.2518, lng: 34.7913 },
  { label: 'Mitzpe Ramon (no branches)', lat: 30.6102, lng: 34.8019 },
  { label: 'Beirut (outside Israel)', lat: 33.817, lng: 35.49 },
];
