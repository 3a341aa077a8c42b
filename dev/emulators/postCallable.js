import { FUNCTIONS_REGION } from '../../core/region.js';
import { EMULATOR_PROJECT_ID } from './projectId.js';

/** Posts to a callable function in the emulator. Unlike the Firebase SDK, it can set `headers`. */
export function postCallable({ host = process.env.FUNCTIONS_EMULATOR_HOST, name, data, headers }) {
  return fetch(`http://${host}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify({ data }),
  });
}
