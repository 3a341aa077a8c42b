export const SNACKS = {
  category: 'snacks',
  heads: `
    baklava, bamba, biscotti, biscuit, bisli, bissli, bonbons, bread sticks, breadsticks,
    brownie, candy, chestnuts, chips, chocolate coins, chocolate eggs, cones, cookie, corn cakes,
    crackers, crispbread, crisps, digestives, fruit leather, fudge, grissini, gum, gummi,
    gummies, gummy, ice cream cones, jelly beans, jerky, kinder egg, krembo, licorice, liquorice,
    lollipop, lolly, m and ms, m m, m ms, macarons, marshmallow, marzipan, mints, mms, nachos,
    nuts, petit beurre, popcorn, pound cake, pralines, pretzels, prunes, puffs, raisins,
    rice cakes, rusks, shortbread, snack, snack cakes, sultanas, surprise egg, sweets, toffee,
    trail mix, truffles, turkish delight, wafer`,
  foods: `
    almond, caramel, cashew, choc, chocolate, cranberries, dates, hazelnut, macadamia, peanut,
    pecan, pistachio, walnut`,
  generics: 'bar, bites, seeds, treats',
  brands: `
    apropo, bounty, cadbury, cheetos, doritos, ferrero, haribo, hersheys, kinder, kit kat,
    kitkat, klik, lays, lindt, loacker, lotus, maltesers, mars, mentos, milka, nature valley,
    orbit, oreo, pesek zman, pringles, reeses, ritz, skittles, snickers, takis, tapuchips,
    tic tac, toblerone, twix`,
  compounds: {
    'protein, energy, granola, cereal, chocolate, candy, snack, muesli, nut, fruit, oat': 'bar',
    'sunflower, pumpkin, watermelon': 'seeds',
  },
};
