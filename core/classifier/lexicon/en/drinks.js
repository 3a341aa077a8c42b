export const DRINKS = {
  category: 'drinks',
  heads: `
    alcohol, ale, arak, beer, beverage, booze, bourbon, brandy, cabernet, cava, chai, champagne,
    chardonnay, chocolate powder, cider, coffee beans, cognac, coke, cola, cordial, decaf, drink,
    drinking chocolate, earl grey, espresso, gin, ginger ale, hot chocolate, hot cocoa, infusion,
    ipa, juice, juice boxes, kombucha, lager, lemonade, liqueur, liquor, matcha, merlot, moscato,
    nectar, oj, orange squash, pinot, prosecco, riesling, rooibos, rum, sake, sauvignon, scotch,
    seltzer, shiraz, smoothie, soda, stout, tea, tea bags, teabags, tequila, tirosh, tonic,
    vermouth, vodka, water, whiskey, whisky, wine`,
  foods: 'cappuccino, chamomile, coffee, latte',
  generics: 'capsules, cocktail, pods, pop, rose, syrup',
  brands: `
    absolut, aperol, bacardi, baileys, budweiser, campari, carlsberg, coca cola, corona,
    dr pepper, evian, fanta, fuze, gatorade, goldstar, guinness, heineken, jack daniels, jacobs,
    jameson, lavazza, lipton, martini, mei eden, monster, nescafe, nespresso, nesquik, nestea,
    neviot, pellegrino, pepsi, perrier, powerade, prigat, red bull, redbull, schweppes, seven up,
    smirnoff, snapple, sodastream, sprite, starbucks, stella, tasters choice, tropicana, tuborg,
    twinings, wissotzky, xl energy`,
  hints: 'diet, liter, litre, sparkling, xl, zero',
  compounds: {
    'coffee, espresso, nespresso': 'capsules, pods, powder',
  },
};
