export const basket = {
  title: 'השוואת סלים',
  winner: 'הסל הזול ביותר',
  fullestWinner: 'הזול מבין הסלים המלאים ביותר',
  allBranches: 'כל הסניפים',
  byTotal: 'לפי מחיר',
  byDistance: 'לפי מרחק',
  coverage: 'מוצרים: {{pricedCount}} מתוך {{productCount}}',
  partial: 'סל חלקי',
  missingCount_zero: 'אין חסרים',
  missingCount_one: 'חסר אחד',
  missingCount_two: '2 חסרים',
  missingCount_other: '{{count}} חסרים',
  customNotice_one: 'פריט אחד ללא מחיר לא נכלל',
  customNotice_two: 'שני פריטים ללא מחיר לא נכללים',
  customNotice_other: '{{count}} פריטים ללא מחיר לא נכללים',
  rareItem: {
    title: 'מוצר נדיר אחד מכריע את ההשוואה',
    message:
      'בלי {{firstName}}, הכי זול בסניף {{branch}}: {{total}}, חיסכון של {{saving}} על שאר הסל.',
  },
  rareItems: {
    title: 'שני מוצרים נדירים מכריעים את ההשוואה',
    message:
      'בלי {{firstName}} ובלי {{secondName}}, הכי זול בסניף {{branch}}: {{total}}, חיסכון של {{saving}} על שאר הסל.',
  },
  split: {
    title: 'פיצול בין שני סניפים',
    total: 'סך הכול בשני הסניפים',
    saving: 'חיסכון נוסף של {{saving}}',
    extraItems_one: 'משיגים עוד מוצר אחד מהרשימה',
    extraItems_two: 'משיגים עוד שני מוצרים מהרשימה',
    extraItems_other: 'משיגים עוד {{count}} מוצרים מהרשימה',
    missing: 'חסר בשני הסניפים',
    none: 'במחירים העדכניים מספיק סניף אחד',
  },
  empty: {
    title: 'עוד אין מה להשוות',
    customItems: 'לפריטים שהקלדתם אין מחיר. התאימו להם מוצרים, ונחשב את הסל בכל סניף.',
    notSold: 'אף סניף בטווח לא מוכר את המוצרים שברשימה.',
  },
};
