export const DAIRY_EGGS = {
  category: 'dairy_eggs',
  heads: `
    baba ganoush, baba ghanoush, brie, bulgarit, burrata, buttermilk, camembert, chalav, cheddar,
    cheese, coleslaw, cottage, creamer, creme fraiche, custard, dairy, dip, edam, egg whites,
    egg yolks, emmental, feta, ghee, gorgonzola, gouda, gruyere, guac, guacamole, gvina, halav,
    half and half, halloumi, hoummus, houmous, hummus, humus, iced coffee, kashkaval, kefir,
    labane, labaneh, labneh, leben, manchego, margarine, marge, mascarpone, matbucha, milkshake,
    mozzarella, oatmilk, paneer, parmesan, parmigiano, pecorino, prepared tahini, provolone,
    pudding, quark, ricotta, roquefort, schug, seitan, shoko, skhug, skyr, soymilk, stilton,
    tempeh, tofu, tzatziki, tzfatit, yoghourt, yoghurt, yogourt, yogurt, zhug`,
  foods: 'butter, cream, egg, milk, pesto',
  brands: `
    achla, actimel, activia, alpro, babybel, chobani, danone, emek, laughing cow, lurpak, milky,
    muller, oatly, philadelphia, sabra, tara, tnuva, tzabar, yakult, yoplait, yotvata`,
  hints: 'goat, grated, greek, lactose, shredded, skim, skimmed',
  compounds: {
    'eggplant, egg, potato, tahini, turkish, cabbage': 'salad',
    'sour, heavy, whipping, whipped, double, single, cooking, sweet, clotted': 'cream',
    'soy, soya, oat, almond, rice, yogurt, milk': 'drink',
  },
};
