export const COMMON = {
  neutrals: `
    a, an, and, bag, big, black, blue, bottle, box, breakfast, brown, buy, call, can, canned,
    carton, cheap, chopped, classic, cold, dad, dairy free, dark, dinner, dozen, dried, extra,
    family, fat, five, flavor, flavored, flavour, flavoured, food, four, free, frozen, g, get,
    gluten, good, gr, grams, green, ground, half, hard, head, hello, hot, it, item, jar, kg,
    kids, kilo, kosher, l, large, lb, light, lite, low, lunch, max, medium, mini, misc, mixed,
    ml, mom, more, natural, need, new, nice, no, not, of, one, or, organic, original, other, oz,
    pack, package, packet, party, piece, plain, please, plus, pound, premium, pro, raw, red,
    regular, sale, scent, scented, shabbat, six, slices, small, soft, some, something, stuff,
    sugar free, sweet, ten, test, that, the, thing, this, three, tin, to, tub, tube, two, white,
    whole, x, yellow`,
  prepositions: 'for, from, in, with, without',
};
