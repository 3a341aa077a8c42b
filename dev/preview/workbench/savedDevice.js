// The fake device's settings survive a reload, as the app's databases do.

const STORAGE_KEY = 'salsala-preview-device';

export function readSavedDevice() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? {};
}

export function updateSavedDevice(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readSavedDevice(), ...changes }));
}

export function clearSavedDevice() {
  localStorage.removeItem(STORAGE_KEY);
}
