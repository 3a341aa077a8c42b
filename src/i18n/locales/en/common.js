export const common = {
  appName: 'Salsala',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  clear: 'Clear',
  continue: 'Continue',
  retry: 'Try again',
  undo: 'Undo',
  quantity: 'Quantity',
  increase: 'Increase quantity',
  decrease: 'Decrease quantity',
  radius: 'Search radius (km)',
  cheapest: 'Cheapest',
  saveFailed: 'Your change isn’t saved yet. Free up some space and we’ll try again.',
  openSettings: 'Open system settings',
  nameRequired: 'Type a name first.',
  nameTooLong: 'A name can have up to {{maxLength}} characters.',

  branchCount_one: '1 branch',
  branchCount_other: '{{count}} branches',
};

export const tabs = { scan: 'Scan', list: 'List', stores: 'Stores', settings: 'Settings' };

// A no-break space keeps an amount with its unit.
export const units = {
  g: '{{amount}}\u00a0g',
  kg: '{{amount}}\u00a0kg',
  ml: '{{amount}}\u00a0ml',
  l: '{{amount}}\u00a0L',
  m: '{{amount}}\u00a0m',
  unit: '{{amount}}\u00a0pcs',
  km: '{{amount}}\u00a0km',
  kilogram: 'kg',
  perKilogram: 'per kg',
  byWeight: 'By weight',
  approximate: 'about {{distance}}',
  per: {
    '100g': '{{price}} / 100 g',
    '100ml': '{{price}} / 100 ml',
    unit: '{{price}} each',
    m: '{{price}} / m',
    kg: '{{price}} / kg',
  },
};

export const dates = { today: 'today at {{time}}', other: '{{date}}, {{time}}' };

export const categories = {
  produce: 'Produce',
  dairy_eggs: 'Dairy, eggs & salads',
  meat_fish: 'Meat & fish',
  bakery: 'Bakery',
  dry_goods: 'Dry goods & cans',
  frozen: 'Frozen',
  drinks: 'Drinks, coffee & tea',
  snacks: 'Snacks & sweets',
  cleaning: 'Cleaning & disposables',
  personal_care: 'Personal care & pharmacy',
  baby: 'Baby',
  other: 'Other',
};

export const recovery = {
  title: 'Something went wrong',
  message: 'Your lists are saved on this phone. Try again to carry on.',
  startupMessage:
    'We couldn’t open your saved data. Check that the phone has free space and the app is up to date.',
  startOver: 'Start over',
  reloadPrices: 'Download prices again',
};
