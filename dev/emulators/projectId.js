/** The `demo-` prefix tells the Firebase CLI that no real project or account exists. */
export const EMULATOR_PROJECT_ID = 'demo-salsala';
