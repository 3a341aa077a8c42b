export const FROZEN = {
  category: 'frozen',
  heads: `
    artik, blintzes, boreka, borekas, bourekas, burekas, burekasim, chicken fingers,
    chicken kiev, chicken tenders, choc ice, corn dogs, crab sticks, crushed ice, curly fries,
    dim sum, dough, dumplings, edamame, edamame beans, egg rolls, eggo, empanadas, falafel, filo,
    filo pastry, filo sheets, fish balls, fish cakes, fish fingers, fish sticks, fishcakes,
    freezer pops, freezies, fries, froyo, garlic cubes, gelato, glida, gyoza, hash browns,
    hashbrowns, ice, ice blocks, ice cream, ice cream bars, ice cream cake, ice cream sandwich,
    ice cream sandwiches, ice creams, ice cubes, ice lolly, ice pop, icecream, jachnoon, jachnun,
    jahnun, kartiv, kibbeh, knishes, kreplach, kuba, kubba, kubbeh, kube, latkes, malawach,
    malawah, melawach, mixed veg, mixed vegetables, mochi, moroccan cigars, mozzarella sticks,
    nuggets, onion rings, oven chips, pastry dough, pastry sheets, petit pois, phyllo,
    phyllo sheets, pie crust, pie shell, pierogi, pizza, pizza bagels, pizza base, pizza crust,
    pizza pockets, pizza rolls, popsicle, potato waffles, potato wedges, potstickers,
    puff pastry, puff pastry sheets, ravioli, ready meal, sambusak, samosas, sherbet,
    shortcrust pastry, sorbet, spring rolls, surimi, tater tots, tortellini, tv dinner, waffles,
    wedges, wontons`,
  foods: 'peas',
  brands: `
    ben and jerrys, ben jerrys, beyond, cornetto, dorot, haagen dazs, magnum, quorn, tivall,
    tivol, wonders`,
  compounds: {
    'veggie, vegan, vegetarian, corn, soy, plant based, beyond':
      'burger, meat, patties, sausages, schnitzel',
  },
};
