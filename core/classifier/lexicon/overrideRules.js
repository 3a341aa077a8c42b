const FRESH_CATEGORIES = ['produce', 'meat_fish'];

/**
 * Rules that take precedence over the head noun; the first that applies wins. A rule applies when
 * the name has one of `markers`, one of `subjects` (if given) and none of `exceptions`, and the head
 * noun's category is in `replaces` (if given). Terms have one or two words and are not inflected.
 */
export const OVERRIDE_RULES = [
  {
    // For an animal.
    category: 'other',
    markers: `
      כלב, כלבים, לכלב, לכלבים, לכלבה, חתול, חתולים, לחתול, לחתולים, לחתולה, לגורים, גורים, לתוכי,
      לתוכים, לציפורים, לאוגר, לארנב, מכרסמים, לחיות, חיות מחמד, אוכל לדגים, מזון לדגים, בונזו,
      דוגלי, פריסקיז, פנסי פיסט, ויסקס, וויסקאס, פדיגרי, פורינה, פרופלאן, לה קט, פיין קט, פיין דוג,
      פרמיו, סימבה, רויאל קנין, dog, dogs, cat, cats, puppy, kitten, kitty, pet, pets, hamster,
      parrot, bird, fish food, whiskas, friskies, pedigree, purina, bonzo`,
    exceptions: `
      hot dog, hot dogs, corn dog, corn dogs, kit cat, hello kitty, חתול מחייך, לשונות חתול,
      לשון חתול`,
  },
  {
    category: 'baby',
    markers: `
      תינוק, תינוקות, לתינוק, לתינוקת, לתינוקות, לתינו, לפעוטות, פעוטות, לבייבי, החתלה, להחתלה,
      מטרנה, סימילאק, סימילק, נוטרילון, גרבר, האגיס, פמפרס, infant, newborn, toddler, babies,
      for baby, materna, similac, nutrilon, gerber, huggies, pampers, diaper, nappy`,
    exceptions: 'כביסה, לכביסה, מקסימה, בדין, laundry',
  },
  {
    // Children's bath and skin products.
    category: 'baby',
    replaces: ['personal_care'],
    markers: `
      בייבי, ילדים, לילדים, לילדות, קידס, דמע, דמעות, פיות, בוב ספוג, baby, kids, kid, children,
      childrens`,
    exceptions: `
      שיניים, משחת, מברשת, מברשות, פה, קולגייט, אורביטול, אלמקס, הגנה, אולטרסול, גארד, סקינגארד,
      spf, פלסטר, פלסטרים, ויטמין, ויטמינים, אקמול, נורופן, סירופ, דאודורנט, toothpaste, toothbrush,
      sunscreen, vitamins, vitamin, plasters, tylenol, advil`,
  },
  {
    category: 'frozen',
    replaces: [...FRESH_CATEGORIES, 'bakery', 'dairy_eggs', 'dry_goods', 'snacks', null],
    markers: `
      קפוא, קפואה, קפואים, קפואות, קפו, מוקפא, מוקפאת, מוקפאים, מוקפאות, מוקפ, סנפרוסט, דורות,
      טבעול, מאמא עוף, frozen, frozn, sunfrost`,
  },
  {
    category: 'cleaning',
    replaces: ['other', 'drinks', 'dry_goods'],
    markers: 'חד פעמי, חד פעמית, חד פעמיים, חד פעמיות, חד"פ, disposable',
    exceptions: 'מנגל, מצית, סיגריה, grill, camera',
  },
  {
    // Dried fruit.
    category: 'snacks',
    replaces: ['produce'],
    markers:
      'מיובש, מיובשת, מיובשים, מיובשות, יבש, יבשה, יבשים, יבשות, מסוכר, מסוכרת, dried, candied',
    subjects: `
      פירות, משמש, משמשים, שזיף, שזיפים, תאנה, תאנים, מנגו, אננס, בננה, בננות, תפוח, תפוחים, פפאיה,
      קיווי, תות, תותים, אוכמניות, דובדבן, דובדבנים, אגס, מלון, אפרסק, fruit, fruits, apricot,
      apricots, plums, fig, figs, mango, pineapple, banana, bananas, apple, apples, papaya,
      berries, blueberries, cherries, strawberries`,
  },
  {
    // Dried or ground vegetables and herbs.
    category: 'dry_goods',
    replaces: ['produce'],
    markers: `
      מיובש, מיובשת, מיובשים, מיובשות, יבש, יבשה, יבשים, יבשות, טחון, טחונה, גרוס, גרוסה, גבישי,
      מטוגן, dried, ground, crushed, granulated, chopped tomatoes, diced tomatoes, peeled tomatoes`,
    exceptions: 'בצל יבש, שום יבש',
  },
  {
    // Canned or pickled.
    category: 'dry_goods',
    replaces: [...FRESH_CATEGORIES, 'dairy_eggs'],
    markers: `
      שימורים, שימורי, בשימורים, משומר, משומרת, משומרים, משומרות, בפחית, פחית, canned, tinned, can,
      cans, tin, tins`,
  },
  {
    category: 'dry_goods',
    replaces: ['produce'],
    markers: `
      חמוץ, חמוצים, חמוצות, כבוש, כבושה, כבושים, כבושות, מוחמץ, מוחמצים, בחומץ, חומץ, במלח, מלח,
      בסירופ, בשמן, בצנצנת, קופסת, pickled, jarred, in syrup, in brine`,
    exceptions: 'תפוח, תפוחים',
  },
];
