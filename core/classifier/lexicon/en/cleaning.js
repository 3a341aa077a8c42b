export const CLEANING = {
  category: 'cleaning',
  heads: `
    air spray, ammonia, ant killer, anti calc, antibacterial wipes, baggies, baking parchment,
    bathroom spray, bleach, bog roll, borax, brillo, broom, bucket, bug killer, chopsticks,
    cleaner, cleaners, cleaning pads, cleaning products, cleaning supplies, cleaning vinegar,
    cling film, cling wrap, clingfilm, clorox wipes, cloth, clothes pegs, clothes pins,
    clothespins, cocktail sticks, coffee filters, color catchers, colour catchers,
    cupcake liners, degreaser, descaler, descaling, detergent, dettol wipes, diffuser,
    dish liquid, dish sponge, dish tabs, dishcloth, dishrag, dishsoap, disinfectant, disposables,
    doilies, drano, dryer balls, dryer sheets, duster, dustpan, economica, ekonomika,
    fabric conditioner, fabric spray, flushable wipes, fly killer, fly paper, foil, foil tins,
    freshener, glad wrap, hankies, insecticide, j cloths, jay cloths, kitchen spray,
    kitchen towel, laundry starch, limescale, lint roller, lysol wipes, magic eraser, mop,
    mop pads, moth balls, mothballs, mouse trap, mousetrap, muffin liners, napkin, paper goods,
    paper napkins, parchment, pegs, plastic silverware, plastic utensils, plasticware, plug in,
    rag, rim block, rinse aid, roach killer, room spray, sano wipes, saran, scent beads,
    scent boosters, scourer, scouring pads, scouring sponge, scrub brush, scrub pads, scrubber,
    scrubbing brush, serviette, shoe polish, skewers, smartut, softener, sponge, sponja,
    squeegee, steel wool, stirrers, straws, swiffer pads, t paper, tablecloth, tinfoil, tissue,
    toilet blocks, toilet duck, toilet wipes, toiletpaper, toothpicks, tp, vacuum bags,
    washing machine cleaner, washing soda, washing up liquid, zip lock`,
  generics: `
    bags, cleaning, cups, cutlery, forks, gloves, k, liners, liquid, paper, plates, polish,
    remover, spoons, trap`,
  brands: `
    air wick, airwick, ajax, andrex, ariel, astonish, badin, bounce, calgon, cascade, charmin,
    cif, cillit, clorox, comet, cottonelle, dawn, dettol, domestos, downy, ecover, fabuloso,
    fairy, febreze, finish, flash, glade, harpic, hefty, javel, kh, kleenex, lenor, lysol,
    maxima, mr clean, mr muscle, nikol, oxiclean, persil, perwoll, pine sol, pledge, raid,
    reynolds, ritzpaz, sano, scotch brite, scrub daddy, sod, swiffer, tide, tnx, vanish, vileda,
    windex, woolite, ziploc, ziplock`,
  hints: `
    aluminium, aluminum, antibacterial, bathroom, bin, bug, carpet, clean, dish, dishes,
    dishwasher, drain, floor, garbage, grease, kitchen, laundry, mold, oven, plastic, pods,
    scrub, spray, stain, surface, tablets, toilet, trash, window`,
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
