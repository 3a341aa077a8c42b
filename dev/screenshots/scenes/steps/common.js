import { HOUR_MS } from '../../../../core/time.js';

export const STALE_AND_OFFLINE = { elapsedMs: 30 * HOUR_MS, device: { isOnline: false } };

const WEEKLY_LIST = [
  '2 חלב',
  'קוטג׳',
  'עגבניות x2',
  'מלפפונים',
  'לחם פרוס',
  'טחינה גולמית',
  'פסטה x3',
  'אורז בסמטי',
  'במבה x4',
  'נוזל כלים',
  'שמפו',
  'פרחים לשבת',
].join('\n');

export const openTab = (app, name) =>
  app.press(app.page.getByRole('tab', { name: app.t(`tabs.${name}`) }));

export const pressTestId = (app, testId, index = 0) =>
  app.press(app.page.getByTestId(testId), { index });

export async function pasteWeeklyList(app) {
  await openTab(app, 'list');
  await app.type(app.t('list.addField'), WEEKLY_LIST);
  await waitForToastToEnd(app);
}

export function waitForToastToEnd(app) {
  return app.waitFor(app.page.getByTestId('toast'), { state: 'hidden' });
}

async function acceptProposals(app) {
  await pressTestId(app, 'apply-matches');
  await app.waitFor(app.page.getByTestId('list-footer'));
}

/** Leaves the List tab open on a list of priced products and one custom item. */
export async function createPricedList(app) {
  await pasteWeeklyList(app);
  await app.press(app.t('match.title'));
  await acceptProposals(app);
}
