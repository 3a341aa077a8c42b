export const setup = {
  useMyLocation: 'Use my location',
  locating: 'Finding your location…',
  enterAddress: 'Enter address',
  startList: 'Start a list meanwhile',
  welcome: {
    tagline: 'Scan a product, see where it’s cheapest',
    exampleProduct: 'Raw tahini',
    exampleDistance: '600 m away',
    title: 'Where do you shop?',
    message:
      'We’ll download prices for the branches around you, so comparing works even without reception.',
    privacy: 'No account, no tracking, no ads',
  },
  positionErrors: {
    denied: 'Location access is off. You can type an address instead.',
    disabled: 'Location services are off on this phone. Turn them on, or type an address.',
    timeout: 'No position arrived within 15 seconds. You can type an address instead.',
    outsideIsrael:
      'Your phone reports a position outside Israel. GPS interference can cause this, so type an address instead.',
  },
  address: {
    field: 'Street, number and town',
    hint: 'For example: 40 Herzl, Ramat Gan. The town alone works too.',
    submit: 'Find address',
    matched: 'Here’s what we found',
    ambiguous: 'Which town did you mean?',
    streetUnmatched:
      'We couldn’t find that street, so distances are measured from the town centre.',
    precision: {
      house: 'By house number',
      street: 'By street',
      site: 'By neighbourhood or site',
      locality: 'Town centre',
    },
    errors: {
      notFound: 'Address not found in Israel',
      outsideIsrael: 'That address is outside Israel.',
      tooLong: 'An address can have up to {{maxLength}} characters.',
      offline: 'Finding a street needs a connection. You can choose a town without one.',
      network: 'We couldn’t connect. Try again, or choose just the town.',
      busy: 'The service is busy. Try again later, or choose just the town.',
    },
  },
  districts: {
    jerusalem: 'Jerusalem District',
    north: 'Northern District',
    haifa: 'Haifa District',
    center: 'Central District',
    telAviv: 'Tel Aviv District',
    south: 'Southern District',
    judeaSamaria: 'Judea and Samaria Area',
  },
};
