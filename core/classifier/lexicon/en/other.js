export const OTHER = {
  category: 'other',
  heads: `
    apron, balloon, battery, birdseed, blanket, book, bouquet, bulb, cable, candle, card,
    charcoal, charger, chopping board, cigarettes, cigs, coal, colander, containers, cord,
    corkscrew, crayons, cutting board, envelope, eraser, firelighters, firewood, flashlight,
    flip flops, flowers, game, gift, glasses, glue, grater, hangers, hat, headphones, ink,
    kettle, kibble, knife, ladle, leash, lightbulb, lighter, lighter fluid, litter, lottery,
    lunch box, lunchbox, magazine, marker, matches, motor oil, mug, newspaper, notebook, opener,
    pan, pants, peeler, pen, pencil, pillow, plant, post it, pot, present, rolling papers, roses,
    rubber bands, scissors, screwdriver, screws, sheets, shirt, shoes, skillet, slippers, socks,
    soil, spatula, stamps, stapler, staples, stickers, sticky notes, strainer, tape, tea lights,
    tealights, thermos, tights, tobacco, tongs, torch, towel, toy, tulips, tupperware, umbrella,
    underwear, vape, water filter, whisk`,
  brands: 'aa, aaa, brita, duracell, energizer, lego, marlboro',
  compounds: {
    'printer, wrapping, copy, gift': 'paper, wrap',
  },
};
