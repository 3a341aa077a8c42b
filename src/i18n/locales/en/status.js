export const status = {
  pricesFrom: 'Prices from {{date}}',
  branchPricesFrom: 'Updated {{date}}',
  refresh: 'Refresh',
  offline: 'Offline. Prices are saved on this phone.',
  downloading: 'Downloading prices… {{percent}}',
  notDownloaded: 'Prices for part of this area aren’t downloaded yet.',
  leftArea: 'You’ve left the area with saved prices. Showing prices for your previous location.',
  outsideIsrael: 'Your phone reports a position outside Israel, so we kept your last location.',
  enterAddress: 'Enter address',
  errors: {
    offline: 'There’s no internet connection.',
    network: 'We couldn’t reach the price server.',
    timeout: 'The connection is too slow and the download stopped.',
    refused: 'The price server isn’t available right now.',
    corrupt: 'The price file arrived damaged.',
    storage: 'There isn’t enough space on this phone to save prices.',
    updateRequired: 'Update the app to get new prices.',
    publishing: 'Prices are being updated right now. Try again in a few minutes.',
    unpublished: 'No prices have been published yet.',
  },
  noPrices: {
    title: 'Connect once to load prices',
    message:
      'The download starts by itself when you’re back online. You can make a list meanwhile.',
  },
  loading: {
    title: 'Downloading prices',
    message: 'This takes a few seconds.',
    connecting: 'Connecting…',
    branches: '{{completedBranchCount}} of {{branchCount}} branches',
  },
  noBranches: {
    title: 'No branches within {{radius}}',
    message: 'Search further out, or choose another location.',
    widen: 'Widen to {{radius}}',
    changeLocation: 'Change location',
  },
  noChains: {
    title: 'All nearby chains are turned off',
    message: 'Turn on at least one chain to see prices.',
    choose: 'Choose chains',
  },
};
