import { AppState } from 'react-native';
import { appState } from './appState.js';

function recordChanges(states) {
  const changes = [];
  appState.subscribe((isForeground) => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitState(state));
  return changes;
}

test('reports leaving and returning once each', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

test('does not report an iOS permission prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});

test('removes its subscription on unsubscribe', () => {
  appState.subscribe(() => {})();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
