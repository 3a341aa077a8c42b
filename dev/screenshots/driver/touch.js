import { setTimeout as sleep } from 'node:timers/promises';

const MOVE_STEP_COUNT = 12;
const FRAME_MS = 16;

/**
 * Touches the centre of `locator`, waits `holdMs`, moves by `dx` and `dy` points, and lifts.
 * It sends touch events because a mouse drag also fires `onPress`.
 */
export async function performTouch(page, locator, { dx = 0, dy = 0, holdMs = 0 }) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getPoint = (fraction) => ({
    x: box.x + box.width / 2 + dx * fraction,
    y: box.y + box.height / 2 + dy * fraction,
  });
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [getPoint(0)]);
  await sleep(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', [getPoint(step / MOVE_STEP_COUNT)]);
    await sleep(FRAME_MS);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
