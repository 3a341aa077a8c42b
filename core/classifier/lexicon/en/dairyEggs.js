export const DAIRY_EGGS = {
  category: 'dairy_eggs',
  heads: `
    ayran, baba ganoush, baba ghanoush, beitzim, betzim, brie, bulgarit, burrata, butter milk,
    butter spread, buttermilk, camembert, chalav, cheddar, cheese, chocolate pudding, chummus,
    chumus, colby, coleslaw, cool whip, cotage, cottage, creamer, creme fraiche, curd cheese,
    custard, dairy, dairy dessert, dip, edam, egg carton, egg whites, egg yolks, eggnog,
    emmental, feta, fromage, gevina, ghee, gorgonzola, gouda, gruyere, guac, guacamole, gvina,
    halav, half and half, half half, halloumi, hatzilim, havarti, hoummus, houmous, hummous,
    hummus, humus, iced coffee, kashkaval, kefir, labane, labaneh, labneh, lassi, leben,
    manchego, margarine, marge, mascarpone, matbucha, milkshake, monterey jack, mozz, mozzarella,
    muenster, non dairy milk, oatmilk, olive spread, paneer, parm, parmesan, parmigiano,
    pecorino, pepper jack, plant milk, prepared tahini, protein shake, provolone, pudding, quark,
    rice pudding, ricotta, roquefort, salatim, schug, seitan, shamenet, shoko, skhug, skyr,
    sour creme, soymilk, spreadable butter, stilton, swiss, swiss cheese, tempeh, tofu, tzatziki,
    tzehuba, tzfatit, vanilla pudding, whip cream, yog, yoghourt, yoghurt, yoghurts, yogourt,
    yogurt, zhug`,
  foods: 'butter, cream, egg, milk, pesto',
  brands: `
    achla, actimel, activia, alpro, alter, babybel, boursin, chobani, dani, daniela, danone,
    emek, fage, flora, froop, gad, galbani, gamadim, isola, kerrygold, laughing cow, lurpak,
    milky, muller, napoleon, oatly, philadelphia, president, prili, sabra, shamir, siggis, silk,
    simply, ski, symphonia, tara, tnuva, tzabar, violife, yakult, yolo, yoplait, yotvata`,
  hints: `
    bio, go, goat, grated, greek, lactose, pro, shredded, skim, skimmed`,
  compounds: {
    'eggplant, egg, potato, tahini, turkish, cabbage': 'salad',
    'sour, heavy, whipping, whipped, double, single, cooking, sweet, clotted': 'cream',
    'soy, soya, oat, almond, rice, yogurt, milk': 'drink',
  },
};
