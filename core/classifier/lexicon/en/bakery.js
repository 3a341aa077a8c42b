export const BAKERY = {
  category: 'bakery',
  heads: `
    apple pie, babka, bagel, bagette, baguette, baps, bloomer, bread, breadrolls, brioche, bun,
    carrot cake, chala, challa, challah, challot, chapati, cheesecake, chocolate cake, ciabatta,
    cornbread, croissant, crumpet, cupcake, danish, donut, doughnut, eclair, flatbread, focaccia,
    hallah, hoagie, honey cake, hot cross buns, kaiser rolls, lachmania, lachmaniot, lafa, laffa,
    lahmaniot, lavash, lechem, loaf, muffin, naan, pain au chocolat, panini, pastry, pita, pitot,
    pitta, pittas, pumpernickel, roti, rugelach, scone, simit, soda bread, sour dough, sourdough,
    sponge cake, strudel, sub rolls, sufganiyot, sweet buns, teacakes, tortilla, wraps,
    yeast cake`,
  generics: 'cake, pie, quiche, roll, rye, sandwich, tart, toast, wrap',
  brands: 'angel, berman',
  hints: 'bakery, sliced',
  compounds: {
    'birthday, fresh, cheese': 'cake',
    'bread, dinner, cinnamon, sandwich, burger, hamburger, hot dog, wheat, challah, sweet': 'rolls',
  },
};
