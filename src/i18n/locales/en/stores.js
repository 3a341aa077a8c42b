export const stores = {
  summary_one: '1 branch within {{radius}}',
  summary_other: '{{count}} branches within {{radius}}',
  views: { map: 'Map', list: 'List' },
  search: 'Chain, branch or street',
  noResults: 'No matching branch',
  noResultsHint: 'The search covers branches in range, in the chains that you chose.',
  mapOffline: 'The map may be blank offline. The list still works.',
  recenter: 'Back to my area',
};

export const branch = {
  distance: '{{distance}} away',
  approximate: 'approximate on the map',
  updatedAt: 'Prices updated {{time}}',
  productCount: 'Products listed: {{productCount}}',
  here: 'I’m at this branch',
  navigate: 'Navigate',
  navigationFailed: 'We couldn’t open a maps app',
  sections: { list: 'My list', products: 'All products', promotions: 'Promotions' },
  total: 'Your basket here',
  missing: 'Missing here',
  emptyList: 'Add products to see what they cost at this branch.',
  search: 'Search this branch',
  allCategories: 'All',
  noResults: 'No matching product here',
  noPromotions: 'This branch has published no promotions',
  add: 'Add {{name}} to list',
  listed: 'On list: {{quantity}}',
  gone: {
    title: 'This branch is no longer listed',
    message: 'It wasn’t in the latest price update.',
  },
};
