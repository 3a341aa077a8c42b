import { openGazetteer } from './gazetteer.js';
import { geocodeAddress } from './geocodeAddress.js';
import { geocodeBranch } from './geocodeBranch.js';

export { INVALID_ADDRESS_MESSAGE, isValidAddress } from './validateAddress.js';

/** Loads the gazetteer from `dataDirectory`, by default geocoder/data/, and returns its geocoder. */
export function loadGeocoder(dataDirectory) {
  const gazetteer = openGazetteer(dataDirectory);
  return {
    geocodeAddress: (address) => geocodeAddress(gazetteer, address),
    geocodeBranch: (branch) => geocodeBranch(gazetteer, branch),
  };
}
