import { Linking, Platform } from 'react-native';

/** Like encodeURIComponent, but also escapes parentheses, which delimit a geo: URI's label. */
function encodeText(text) {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function buildUrl({ lat, lng, label, address }) {
  const point = `${lat},${lng}`;
  if (Platform.OS === 'ios') {
    return `maps://?daddr=${address ? encodeText(address) : point}`;
  }
  return `geo:${point}?q=${address ? encodeText(address) : `${point}(${encodeText(label)})`}`;
}

/** Opens Apple Maps on iOS, and the user's maps app, such as Waze, on Android. */
export const directions = {
  async open(destination) {
    await Linking.openURL(buildUrl(destination));
  },
};
