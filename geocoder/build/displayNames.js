/** Hebrew names in common use that differ from the official spelling, by locality code. */
export const HEBREW_NAMES = { 5000: 'תל אביב-יפו', 6400: 'הרצליה', 9100: 'נהריה' };

/** English names in common use that `simplifyRomanization` does not produce, by locality code. */
export const ENGLISH_NAMES = {
  1015: 'Mevaseret Zion',
  1031: 'Sderot',
  1167: 'Caesarea',
  1200: "Modi'in-Maccabim-Re'ut",
  1746: 'Airport City',
  1748: 'Ben Gurion Airport',
  195: 'Kadima-Tzoran',
  2100: 'Tirat Carmel',
  229: 'Ganei Tikva',
  240: 'Yokneam Illit',
  2600: 'Eilat',
  2720: 'Tira',
  3616: "Ma'ale Adumim",
  3780: 'Beitar Illit',
  5000: 'Tel Aviv-Yafo',
  6400: 'Herzliya',
  6900: 'Kfar Saba',
  7200: 'Ness Ziona',
  8000: 'Safed',
  8300: 'Rishon LeZion',
  8700: "Ra'anana",
  9100: 'Nahariya',
  9300: "Zichron Ya'akov",
};

const COMMON_SPELLINGS = [
  [/Q/g, 'K'],
  [/q/g, 'k'],
  [/\bK[ae]far\b/g, 'Kfar'],
  [/\bBet\b/g, 'Beit'],
  [/\bBene\b/g, 'Bnei'],
  [/\bBerak\b/g, 'Brak'],
  [/\bEn\b/g, 'Ein'],
  [/\bSede\b/g, 'Sde'],
  [/\bNewe\b/g, 'Neve'],
  [/\bShem(?=u'el|ona)/g, 'Shm'],
  [/Tikwa/g, 'Tikva'],
];

/** Converts an officially romanized name to the spelling in common use: Qiryat to Kiryat. */
export function simplifyRomanization(name) {
  return COMMON_SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), name);
}

/** Converts an upper-case name to title case, and leaves any other name unchanged. */
export function convertToTitleCase(name) {
  return name === name.toUpperCase()
    ? name.toLowerCase().replace(/(?<=^|[ (-])[a-z]/g, (letter) => letter.toUpperCase())
    : name;
}
