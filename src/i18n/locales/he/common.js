export const common = {
  appName: 'סלסלה',
  back: 'חזרה',
  close: 'סגירה',
  cancel: 'ביטול',
  clear: 'ניקוי',
  continue: 'המשך',
  retry: 'ניסיון נוסף',
  undo: 'שחזור',
  quantity: 'כמות',
  increase: 'הגדלת הכמות',
  decrease: 'הקטנת הכמות',
  radius: 'רדיוס חיפוש (ק״מ)',
  cheapest: 'הכי זול',
  saveFailed: 'השינוי עדיין לא נשמר. כדאי לפנות מקום בטלפון, וננסה שוב.',
  openSettings: 'פתיחת הגדרות המכשיר',
  nameRequired: 'צריך להקליד שם.',
  nameTooLong: 'השם יכול להכיל עד {{maxLength}} תווים.',

  branchCount_one: 'סניף אחד',
  branchCount_two: 'שני סניפים',
  branchCount_other: '{{count}} סניפים',
};

export const tabs = { scan: 'סריקה', list: 'רשימה', stores: 'סניפים', settings: 'הגדרות' };

// A no-break space keeps an amount with its unit.
export const units = {
  g: '{{amount}}\u00a0גרם',
  kg: '{{amount}}\u00a0ק״ג',
  ml: '{{amount}}\u00a0מ״ל',
  l: '{{amount}}\u00a0ליטר',
  m: '{{amount}}\u00a0מ׳',
  unit: '{{amount}}\u00a0יח׳',
  km: '{{amount}}\u00a0ק״מ',
  kilogram: 'ק״ג',
  perKilogram: 'לק״ג',
  byWeight: 'לפי משקל',
  approximate: 'כ־{{distance}}',
  per: {
    '100g': '{{price}} ל־100 גרם',
    '100ml': '{{price}} ל־100 מ״ל',
    unit: '{{price}} ליחידה',
    m: '{{price}} למטר',
    kg: '{{price}} לק״ג',
  },
};

export const dates = { today: 'היום ב־{{time}}', other: '{{date}} ב־{{time}}' };

export const categories = {
  produce: 'פירות וירקות',
  dairy_eggs: 'חלב, ביצים וסלטים',
  meat_fish: 'בשר, עוף ודגים',
  bakery: 'לחם ומאפים',
  dry_goods: 'מזווה ושימורים',
  frozen: 'קפואים',
  drinks: 'משקאות, קפה ותה',
  snacks: 'חטיפים ומתוקים',
  cleaning: 'ניקיון וחד־פעמי',
  personal_care: 'טיפוח ופארם',
  baby: 'תינוקות',
  other: 'שונות',
};

export const recovery = {
  title: 'משהו השתבש',
  message: 'הרשימות שלכם שמורות בטלפון. אפשר לנסות שוב ולהמשיך מאותה נקודה.',
  startupMessage:
    'לא הצלחנו לפתוח את הנתונים השמורים. ודאו שיש מקום פנוי בטלפון ושהאפליקציה מעודכנת.',
  startOver: 'להתחיל מחדש',
  reloadPrices: 'טעינת המחירים מחדש',
};
