import { createFeature } from './feature.js';

/**
 * Parts of a municipality that people name as if they were towns, and that no source locates:
 * `[locality code, name, English name, lat, lng]`. The points are model-labelled, and were checked
 * against the streets around them. Each name is also an alias of its locality.
 */
const DISTRICTS = [
  [195, 'צורן', 'Tzoran', 32.287, 34.94],
  [1063, 'תרשיחא', 'Tarshiha', 33.014, 35.268],
  [1200, 'מכבים', 'Maccabim', 31.892, 35.033],
  [1200, 'רעות', 'Reut', 31.887, 35.017],
  [1224, 'צור יגאל', 'Tzur Yigal', 32.215, 34.995],
  [2610, 'רמת בית שמש', 'Ramat Beit Shemesh', 31.714, 34.992],
  [4000, 'קריית חיים', 'Kiryat Haim', 32.825, 35.064],
  [5000, 'יפו', 'Jaffa', 32.048, 34.757],
  [6400, 'הרצליה פיתוח', 'Herzliya Pituach', 32.171, 34.806],
  [7800, 'כרכור', 'Karkur', 32.47, 34.995],
  [9400, 'נווה מונוסון', 'Neve Monosson', 32.03, 34.873],
  [9800, 'גבעת עדה', 'Givat Ada', 32.52, 35.003],
];

/** Adds each district to the features of its locality. */
export function addDistricts(localities) {
  for (const locality of localities) {
    for (const [, name, nameEn, lat, lng] of DISTRICTS.filter(([code]) => code === locality.code)) {
      const site = createFeature({ name, nameEn, isSite: true }, locality);
      locality.features.push({ ...site, isDistrict: true, positions: [{ lat, lng }] });
    }
  }
}
