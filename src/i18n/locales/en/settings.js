export const settings = {
  language: 'Language',
  location: {
    title: 'Location',
    modes: {
      device: 'Device position, updated when you open the app',
      address: 'The address you chose',
    },
    branchesInRange_zero: 'No branches in range',
    branchesInRange_one: '1 branch in range',
    branchesInRange_other: '{{count}} branches in range',
    chainCount_one: '1 chain',
    chainCount_other: '{{count}} chains',
  },
  chains: {
    title: 'Chains',
    summary: '{{enabledCount}} of {{chainCount}} included',
    all: 'Select all',
    none: 'Select none',
    types: {
      supermarket: 'Supermarkets',
      discount: 'Discount chains',
      pharmacy: 'Pharmacies',
      convenience: 'Convenience stores',
    },
  },
  refresh: {
    title: 'Refresh prices now',
    lastSync: 'Last updated {{time}}',
    never: 'No prices downloaded yet',
  },
  deleteAll: {
    button: 'Delete all my data',
    title: 'Delete all your data?',
    message:
      'Your lists, history, chosen categories, location and prices will be erased from this phone. This can’t be undone.',
    confirm: 'Delete everything',
    failed: 'Some files couldn’t be deleted. Uninstalling the app removes them too.',
  },
  privacy: {
    title: 'Privacy and data sources',
    introduction:
      'Salsala has no accounts, ads or analytics. This is the full list of what leaves your phone.',
    sent: {
      title: 'What leaves your phone',
      area: {
        title: 'A rough area',
        text: 'To download prices, the app asks for the branches around a grid square of about 2 km. Your exact position isn’t sent.',
      },
      address: {
        title: 'An address you look up',
        text: 'It goes to our server only when you ask to find it, and isn’t stored there.',
      },
      names: {
        title: 'Item names, for Sort with AI',
        text: 'Only the names go, through our server, to the language model’s provider. We don’t keep them.',
      },
      map: {
        title: 'Map and navigation',
        text: 'The map’s provider (Google or Apple) sees which area is shown. Navigate gives your maps app the destination.',
      },
      connection: {
        title: 'Your IP address',
        text: 'As with any connection, the servers (Google Firebase) see it. To prevent overload we keep a one-way code of it, which expires by itself.',
      },
    },
    kept: {
      title: 'What stays with you',
      device: {
        title: 'Scans, lists and preferences',
        text: 'Barcodes, lists, your choice of chains and the camera picture never reach us.',
      },
      backup: {
        title: 'Your phone’s backup',
        text: 'Lists and preferences are part of your phone’s own backup, if it’s on. Your location and the prices aren’t.',
      },
    },
    credits: {
      title: 'Data sources',
      prices: {
        title: 'Prices and promotions',
        text: 'The files that chains publish under Israel’s Food Competition Law. The price at the till is final.',
      },
      places: {
        title: 'Towns, streets and addresses',
        text: 'The Central Bureau of Statistics, the Population and Immigration Authority, the Ministry of Transport, Tel Aviv-Yafo Municipality, and © OpenStreetMap contributors (ODbL).',
      },
      type: {
        title: 'Typeface and icons',
        text: 'Rubik (OFL), Ionicons (MIT) and Material Design Icons (Apache 2.0).',
      },
    },
  },
};
