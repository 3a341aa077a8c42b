const FRESH_CATEGORIES = ['produce', 'meat_fish'];

/**
 * Rules that take precedence over the head noun; the first that applies wins. A rule applies when
 * the name has one of `markers`, one of `subjects` (if given) and none of `exceptions`, and the head
 * noun's category is in `replaces` (if given; null is a name with no known noun). Terms have one or
 * two words and are not inflected.
 */
export const OVERRIDE_RULES = [
  {
    // For an animal.
    category: 'other',
    markers: `
      כלב, הכלב, החתול, כלבים, לכלב, לכלבים, לכלבה, חתול, חתולים, לחתול, לחתו, לחתולים, לחתולה,
      לגורים, גורים, לתוכי, לתוכים, לציפורים, לאוגר, לארנב, מכרסמים, לחיות, חיות מחמד, אוכל לדגים,
      מזון לדגים, בונזו, דוגלי, פריסקיז, פנסי פיסט, ויסקס, וויסקאס, פדיגרי, פורינה, פרופלאן,
      לה קט, פיין קט, פיין דוג, פרמיו, סימבה, רויאל קנין, dog, dogs, cat, cats, puppy, kitten,
      kitty, pet, pets, hamster, parrot, bird, fish food, whiskas, friskies, pedigree, purina,
      bonzo`,
    exceptions: `
      hot dog, hot dogs, corn dog, corn dogs, kit cat, hello kitty, החתול המחייך, גבינה מותכת,
      לשונות חתול, לשון חתול, חתולים מידה, cat lip, cat eye, cat brow, cat lash, cat nail`,
  },
  {
    category: 'baby',
    markers: `
      תינוק, תינוקות, לתינוק, לתינוקת, לתינוקות, לתינו, לפעוטות, פעוטות, לבייבי, החתלה, להחתלה,
      מטרנה, סימילאק, סימילק, נוטרילון, גרבר, האגיס, פמפרס, infant, newborn, toddler, for babies,
      for baby, materna, similac, nutrilon, gerber, huggies, pampers, diaper, nappy`,
    exceptions: 'כביסה, לכביסה, מקסימה, בדין, laundry',
  },
  {
    // Laundry and house products that share a noun with toiletries: מרכך, שמפו, סבון, בושם.
    category: 'cleaning',
    replaces: ['personal_care', 'baby'],
    markers: `
      כביסה, לכביסה, בדים, לבדים, למייבש, כלים, לכלים, למדיח, אסלה, לאסלה, רצפה, לרצפה, רצפות,
      לרצפות, שטיחים, לשטיחים, משטחים, מקסימה, בדין, לנור, סנובון, איירוויק, כתמים, אבנית, לגיהוץ,
      סוד, ריצפז, קוויק, תינוקלין, laundry, fabric, carpet, floor`,
    exceptions: 'שיניים, שיער',
  },
  {
    // Brands that sell only for babies, whatever the product.
    category: 'baby',
    replaces: ['personal_care', 'produce', 'dry_goods', 'snacks', 'drinks'],
    markers: `
      פרינוק, פרינו, חטיפטף, כתמטמינים, פדיאשור, סופטקר, מוסטלה, ג'ונסון, ג'ונסונס, סרקל,
      קמיל בלו, בובספוג, בייבינטורל, בייביסיטר, לפני שינה, לפני השינה, johnsons, mustela`,
  },
  {
    // Children's bath and skin products.
    category: 'baby',
    replaces: ['personal_care'],
    markers: `
      בייבי, ילדים, לילדים, לילדי, tear free, no tears, אלדמע, לילדות, קידס, דמע, דמעות, פיות,
      בוב ספוג, baby, kids, kid, children, childrens`,
    exceptions: `
      שיניים, משחת, מברשת, מברשות, פה, קולגייט, אורביטול, אלמקס, הגנה, אולטרסול, גארד, סקינגארד,
      spf, פלסטר, פלסטרים, ויטמין, אקמול, נורופן, סירופ, דאודורנט, toothpaste, toothbrush,
      vitamins, vitamin, plasters, tylenol, advil`,
  },
  {
    category: 'frozen',
    replaces: [...FRESH_CATEGORIES, 'bakery', 'dairy_eggs', 'dry_goods', 'snacks', 'other', null],
    markers: `
      קפוא, קפואה, קפואים, קפואות, קפו, מוקפא, מוקפאת, מוקפאים, מוקפאות, מוקפ, סנפרוסט, דורות,
      טבעול, מאמא עוף, מהפריזר, frozen, frozn, sunfrost`,
  },
  {
    // Meat substitutes.
    category: 'frozen',
    replaces: ['meat_fish'],
    markers: `
      צמחוני, צמחונית, צמחוניות, צמחי, טבעוני, טבעוניות, הצומח, מהצומח, ביונד, רידיפיין, וונדרס,
      vegan, vegetarian, veggie, meatless, plant based`,
  },
  {
    // Coated or factory-packed cuts, which are sold frozen unless marked fresh.
    category: 'frozen',
    replaces: ['meat_fish'],
    markers: `
      בציפוי, קריספי, פירורי, עוף טוב, דלידג, פלדג, גרם, גר, ג, % דג, ללא עור, עם עור, טיבון,
      breaded`,
    subjects: `
      שניצל, שניצלים, קציצות, המבורגר, קבב, אמנון, מושט, נסיכת, בקלה, מרלוזה, סול, לברק,
      schnitzel, chicken, fish`,
    exceptions: 'טרי, טרייה, טריים, מעושן, fresh',
  },
  {
    // Only fries are sold by the kilogram.
    category: 'frozen',
    replaces: ['snacks'],
    markers: 'ק"ג, קילו, תפוגן',
    subjects: "צ'יפס",
    exceptions: 'שוקולד, שוקו, עוגיות',
  },
  {
    // Chilled dough and filled pasta, and canned peas, are shelved with dry goods.
    category: 'dry_goods',
    replaces: ['frozen'],
    markers: 'מצונן, מצוננת, שמרית, יכין',
    subjects: 'בצק, רביולי, טורטליני, אפונה',
  },
  {
    // The makers of chilled salads sell tahini ready to eat.
    category: 'dairy_eggs',
    replaces: ['dry_goods'],
    markers: 'אחלה, צבר, בלדי, בלאדי, מוכנה, סלטי, שמיר, sabra, achla',
    subjects: 'טחינה, טחינת, tahini',
    exceptions: 'גולמית, raw',
  },
  {
    // Fruit preserves sold under the noun for a pudding.
    category: 'dry_goods',
    replaces: ['dairy_eggs'],
    markers: 'דלפור, סנדלפור',
  },
  {
    // Vegetables and herbs that are usually canned, dried or frozen, when marked fresh.
    category: 'produce',
    replaces: ['dry_goods', 'frozen'],
    markers: 'טרי, טרייה, טריים, טריות, בקלחים, fresh',
    subjects: 'תירס, גזר, אפונה, שעועית, פול, אורגנו, זעתר, corn, peas, beans, turmeric',
    exceptions: 'שניצל, קפוא, קפואה',
  },
  {
    // Disposables.
    category: 'cleaning',
    replaces: ['other', 'drinks', 'dry_goods', 'bakery'],
    markers: 'חד פעמי, חד פעמית, חד פעמיים, חד פעמיות, חד"פ, disposable',
    exceptions: 'מנגל, מצית, סיגריה, grill, camera',
  },
  {
    // Dried fruit.
    category: 'snacks',
    replaces: ['produce'],
    markers: `
      מיובש, מיובשת, מיובשים, מיובשות, יבש, יבשה, יבשים, יבשות, מסוכר, מסוכרת, dried, candied`,
    subjects: `
      פירות, משמש, משמשים, שזיף, שזיפים, תאנה, תאנים, מנגו, אננס, בננה, בננות, תפוח, תפוחים,
      פפאיה, קיווי, תות, תותים, אוכמניות, דובדבן, דובדבנים, אגס, מלון, אפרסק, fruit, fruits,
      apricot, apricots, plums, fig, figs, mango, pineapple, banana, bananas, apple, apples,
      papaya, berries, blueberries, cherries, strawberries`,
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
    // Canned.
    category: 'dry_goods',
    replaces: [...FRESH_CATEGORIES, 'dairy_eggs', 'frozen'],
    markers: `
      שימורים, שימורי, בשימורים, משומר, משומרת, משומרים, משומרות, בפחית, פחית, canned, tinned,
      can, cans, tin, tins`,
    exceptions: 'can you, you can, can we, we can',
  },
  {
    // קופסה is a can only for what is commonly canned; for strawberries it is a punnet.
    category: 'dry_goods',
    replaces: ['produce', 'frozen'],
    markers: 'קופסה, קופסא, קופסת, קופסאות, בקופסה, בקופסא, בקופסת',
    subjects: 'תירס, פטריות, אפונה, שעועית, אננס, אפרסקים',
  },
  {
    // Pickled or preserved vegetables and fruit.
    category: 'dry_goods',
    replaces: ['produce'],
    markers: `
      חמוץ, חמוצים, חמוצות, כבוש, כבושה, כבושים, כבושות, מוחמץ, מוחמצים, בחומץ, חומץ, במלח, מלח,
      בסירופ, בשמן, בצנצנת, יכין, וילי, ויליפוד, במטחנה, קלויים, פריניר, טונה, וטונה, pickled,
      jarred, in syrup, in brine`,
    exceptions: 'תפוח, תפוחים',
  },
];
