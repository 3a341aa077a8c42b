export const CLEANING = {
  category: 'cleaning',
  heads: `
    ant killer, bleach, broom, bucket, cleaner, cleaning supplies, cling film, clingfilm, cloth,
    clothespins, coffee filters, cupcake liners, degreaser, descaler, detergent, disinfectant,
    dryer sheets, duster, dustpan, economica, fabric conditioner, foil, freshener, insecticide,
    limescale, lint roller, mop, mothballs, muffin liners, napkin, parchment, pegs, rag,
    rinse aid, roach killer, scourer, scouring pads, serviette, skewers, softener, sponge,
    squeegee, steel wool, straws, tablecloth, tinfoil, tissue, toothpicks, tp, washing up liquid`,
  generics: `
    bags, cleaning, cups, cutlery, forks, gloves, liners, liquid, paper, plates, polish, remover,
    spoons, trap`,
  brands: `
    air wick, airwick, ajax, ariel, badin, calgon, cif, cillit, clorox, dettol, domestos, downy,
    fairy, febreze, finish, glade, kleenex, lenor, lysol, nikol, oxiclean, persil, raid, sano,
    scotch brite, swiffer, tide, vanish, windex, ziploc, ziplock`,
  hints: `
    aluminium, aluminum, bathroom, bin, dish, dishes, dishwasher, drain, floor, garbage, kitchen,
    laundry, oven, plastic, stain, toilet, trash, window`,
  compounds: {
    'dish, dishwashing, dishwasher, laundry, washing, floor, cleaning, toilet, surface, window, glass, disinfecting, disinfectant, furniture': `
      blocks, brush, capsules, gel, gloves, liquid, pods, polish, powder, salt, soap, spray,
      tablets, tabs, wipes`,
    'paper, kitchen': 'towels',
    'paper, plastic, aluminum, aluminium, foil':
      'bowls, cups, cutlery, forks, knives, pans, plates, spoons, trays',
    'plastic, saran, cling, food': 'wrap',
    'roach, cockroach, ant, fly, insect': 'bait, spray, trap',
    'stain, mold, mould, grease, limescale': 'remover',
    'toilet, kitchen, baking, wax, greaseproof, loo, parchment': 'paper, roll',
    'trash, garbage, bin, rubbish, sandwich, freezer, zip, ziplock, plastic, lunch, storage, oven':
      'bags, liners',
  },
};
