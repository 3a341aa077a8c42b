export const basket = {
  title: 'Compare totals',
  winner: 'Cheapest basket',
  fullestWinner: 'Cheapest of the fullest baskets',
  allBranches: 'All branches',
  byTotal: 'By total',
  byDistance: 'By distance',
  coverage: '{{pricedCount}} of {{productCount}} priced',
  partial: 'partial basket',
  missingCount_zero: '0 missing',
  missingCount_one: '1 missing',
  missingCount_other: '{{count}} missing',
  customNotice_one: '1 unpriced item isn’t in these totals',
  customNotice_other: '{{count}} unpriced items aren’t in these totals',
  rareItem: {
    title: 'One rare product decides this',
    message:
      'Without {{firstName}}, {{branch}} is cheapest at {{total}}, which saves {{saving}} on the rest.',
  },
  rareItems: {
    title: 'Two rare products decide this',
    message:
      'Without {{firstName}} and {{secondName}}, {{branch}} is cheapest at {{total}}, which saves {{saving}} on the rest.',
  },
  split: {
    title: 'Split between two branches',
    total: 'Total at both branches',
    saving: 'Saves another {{saving}}',
    extraItems_one: 'Gets 1 more product on your list',
    extraItems_other: 'Gets {{count}} more products on your list',
    missing: 'Missing at both branches',
    none: 'At the latest prices, one branch is enough',
  },
  empty: {
    title: 'Nothing to compare yet',
    customItems:
      'Items that you typed have no price. Match them to products and we’ll total your basket at every branch.',
    notSold: 'No branch in range sells the products on your list.',
  },
};
