export const FROZEN = {
  category: 'frozen',
  heads: `
    artik, blintzes, boreka, borekas, bourekas, burekas, chicken fingers, chicken tenders,
    dim sum, dough, dumplings, edamame, egg rolls, falafel, filo, filo pastry, fish fingers,
    fish sticks, fishcakes, fries, gelato, glida, gyoza, hash browns, ice, ice cream,
    ice cream bars, ice cream sandwich, ice cubes, ice lolly, ice pop, icecream, jachnun, kibbeh,
    kubbeh, latkes, malawach, malawah, mozzarella sticks, nuggets, onion rings, oven chips,
    phyllo, pie crust, pierogi, pizza, popsicle, potato wedges, puff pastry, ravioli,
    shortcrust pastry, sorbet, spring rolls, tater tots, tortellini, waffles`,
  foods: 'peas',
  brands: `
    ben and jerrys, ben jerrys, beyond, cornetto, dorot, haagen dazs, magnum, quorn, tivall,
    tivol`,
  compounds: {
    'veggie, vegan, vegetarian, corn, soy, plant based, beyond':
      'burger, meat, patties, sausages, schnitzel',
  },
};
