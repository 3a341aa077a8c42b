export const BAKERY = {
  category: 'bakery',
  heads: `
    babka, bagel, baguette, bread, brioche, bun, challa, challah, cheesecake, ciabatta,
    croissant, crumpet, cupcake, danish, donut, doughnut, eclair, flatbread, focaccia, hallah,
    lachmaniot, lafa, laffa, lavash, lechem, loaf, muffin, naan, pain au chocolat, pastry, pita,
    pitot, pitta, pumpernickel, rugelach, scone, sourdough, strudel, sufganiyot, tortilla, wraps`,
  generics: 'cake, pie, quiche, roll, rye, sandwich, tart, toast, wrap',
  hints: 'bakery, sliced',
  compounds: {
    'birthday, fresh, cheese': 'cake',
    'bread, dinner, cinnamon, sandwich, burger, hamburger, hot dog, wheat, challah, sweet': 'rolls',
  },
};
