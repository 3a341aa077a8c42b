import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  BREAD,
  COLA,
  getControl,
  getField,
  getText,
  matchText,
  MILK,
  pressButton,
  pressTab,
  queryText,
  readListItemNames,
  readQuantity,
  renderApp,
  runAndSettle,
  scanProduct,
  typeText,
  UNKNOWN_BARCODE,
} from '../../../dev/testing/app/index.js';

const INSIDE_BOX = { x: 0.5, y: 0.45 };
const OUTSIDE_BOX = { x: 0.5, y: 0.9 };
const LOOK_AWAY_MS = 2000;

const showFrame = ({ device }, codes) => runAndSettle(() => device.emitCodes(codes));
const showCode = (app, value) => showFrame(app, [{ value, center: INSIDE_BOX }]);

describe('reading codes', () => {
  test('one code in 30 frames gives one panel, one haptic and no quantity change', async () => {
    const app = await renderApp({ items: [MILK] });

    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      await showCode(app, MILK.barcode);
    }

    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
    expect(app.device.getState().scanHapticCount).toBe(1);
    expect(getText('Already on your list: 1')).toBeOnTheScreen();
  });

  test('a scan is announced to the screen reader with its lowest price', async () => {
    const app = await renderApp();

    await scanProduct(app, MILK);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(matchText('Milk 3%. Cheapest: ₪5.90, at Beta.')),
    );
  });

  test('a closed panel stays closed while its code is still in view', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await pressButton('Close');

    await scanProduct(app, MILK);

    expect(queryText('Milk 3%')).toBeNull();
  });

  test('scanning and adding a product twice gives one item with quantity 2', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await pressButton('Add to list');
    await advanceTime(LOOK_AWAY_MS);

    await scanProduct(app, MILK);
    await pressButton('Add to list');

    await pressTab('List');
    expect(readListItemNames()).toEqual(['Milk 3%']);
    expect(readQuantity('Milk 3%')).toBe(2);
  });

  test('the UPC-A and EAN-13 forms of a code are one product', async () => {
    const app = await renderApp();

    for (const value of ['050000463916', '0050000463916']) {
      await showCode(app, value);
      await pressButton('Add to list');
      await advanceTime(LOOK_AWAY_MS);
    }

    await pressTab('List');
    expect(readListItemNames()).toEqual([COLA.name]);
    expect(readQuantity(COLA.name)).toBe(2);
  });

  test('an unknown code is shown only after two frames agree', async () => {
    const app = await renderApp();
    for (const value of ['720155095309', '1726133098309', UNKNOWN_BARCODE]) {
      await showCode(app, value);
    }
    expect(queryText('Product not found')).toBeNull();

    await showCode(app, UNKNOWN_BARCODE);

    expect(getText('Product not found')).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(UNKNOWN_BARCODE))).toBeOnTheScreen();
  });

  const framedCode = { value: MILK.barcode, center: INSIDE_BOX };
  const unframedCode = { value: BREAD.barcode, center: OUTSIDE_BOX };

  test.each([
    ['first', [framedCode, unframedCode]],
    ['second', [unframedCode, framedCode]],
  ])('the code inside the framing box wins when it is read %s', async (_, codes) => {
    const app = await renderApp();

    await showFrame(app, codes);

    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
  });
});

describe('scanning while a panel is open', () => {
  test('the next product replaces the panel', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);

    await scanProduct(app, BREAD);

    expect(getControl('Sliced bread', 'heading')).toBeOnTheScreen();
    expect(queryText('Milk 3%')).toBeNull();
  });

  test('a changed quantity locks the panel', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await pressButton('Increase quantity');

    await scanProduct(app, BREAD);

    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
  });

  test('typing a name locks the panel', async () => {
    const app = await renderApp();
    await scanProduct(app, { barcode: UNKNOWN_BARCODE });
    await runAndSettle(() => fireEvent(getField('Product name'), 'focus'));

    await scanProduct(app, BREAD);

    expect(getText('Product not found')).toBeOnTheScreen();
  });

  test('typing a branch’s name locks the panel', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await pressButton('In a store? Compare against it');
    await typeText('Chain, branch or street', 'Alle');

    await scanProduct(app, BREAD);

    expect(getField('Chain, branch or street')).toHaveDisplayValue('Alle');
  });

  test('closing a locked panel lets the next product open, at quantity 1', async () => {
    const app = await renderApp();
    await scanProduct(app, MILK);
    await pressButton('Increase quantity');
    await pressButton('Close');

    await scanProduct(app, BREAD);

    expect(getControl('Sliced bread', 'heading')).toBeOnTheScreen();
    expect(getField('Quantity 1')).toBeOnTheScreen();
  });
});

describe.each([
  ['on another tab', (app, isVisible) => pressTab(isVisible ? 'Scan' : 'List')],
  [
    'in the background',
    (app, isVisible) => runAndSettle(() => app.device.setForeground(isVisible)),
  ],
])('%s', (_, setVisible) => {
  test('the camera and the torch are off', async () => {
    const app = await renderApp();
    await pressButton('Turn the torch on');
    expect(app.device.getState()).toMatchObject({ isCameraActive: true, isTorchOn: true });

    await setVisible(app, false);

    expect(app.device.getState()).toMatchObject({ isCameraActive: false, isTorchOn: false });
  });

  test('the next read works on return, with the torch still off', async () => {
    const app = await renderApp();
    await pressButton('Turn the torch on');
    await setVisible(app, false);
    await setVisible(app, true);
    expect(app.device.getState().isTorchOn).toBe(false);

    await scanProduct(app, MILK);

    expect(getControl('Milk 3%', 'heading')).toBeOnTheScreen();
  });
});

describe('camera access', () => {
  const BLOCKED = { permissions: { camera: 'blocked' } };

  test('a permission that was never asked is requested once', async () => {
    const { device } = await renderApp({ device: { permissions: { camera: 'requestable' } } });

    expect(device.getState()).toMatchObject({
      permissionRequests: ['camera'],
      isCameraActive: true,
    });
  });

  test('a denied permission can be requested again', async () => {
    const { device } = await renderApp({
      device: { permissions: {}, permissionAnswers: { camera: 'requestable' } },
    });
    device.setPermissionAnswer('camera', 'granted');

    await pressButton('Allow camera access');

    expect(device.getState().isCameraActive).toBe(true);
  });

  test('a blocked permission is explained, with system settings and manual entry', async () => {
    const { device } = await renderApp({ device: BLOCKED });

    await pressButton('Open system settings');

    expect(getText('Camera access is off')).toBeOnTheScreen();
    expect(getControl('Type barcode')).toBeOnTheScreen();
    expect(device.getState()).toMatchObject({ settingsOpenCount: 1, permissionRequests: [] });
  });

  test('the camera starts on return when access was granted in system settings', async () => {
    const { device } = await renderApp({ device: BLOCKED });
    await runAndSettle(() => device.setForeground(false));
    device.setPermission('camera', 'granted');

    await runAndSettle(() => device.setForeground(true));

    expect(device.getState().isCameraActive).toBe(true);
  });

  test.each([
    ['noDevice', 'No back camera found'],
    ['failed', 'The camera didn’t start'],
  ])('the camera error %s is explained, with manual entry', async (cameraError, title) => {
    await renderApp({ device: { cameraError } });

    expect(getText(title)).toBeOnTheScreen();
    expect(getControl('Type barcode')).toBeOnTheScreen();
  });

  test('a camera that another app was using starts on return', async () => {
    const { device } = await renderApp({ device: { cameraError: 'failed' } });
    await runAndSettle(() => device.setForeground(false));
    await runAndSettle(() => device.setCameraError(null));

    await runAndSettle(() => device.setForeground(true));

    expect(device.getState().isCameraActive).toBe(true);
  });

  test('"Try again" restarts a camera that failed', async () => {
    const { device } = await renderApp({ device: { cameraError: 'failed' } });
    device.setCameraError(null);

    await pressButton('Try again');

    expect(device.getState().isCameraActive).toBe(true);
  });
});

test('the location chip opens the location settings', async () => {
  await renderApp();

  await pressButton('Tel Aviv · 5 km');

  expect(getControl('Location', 'heading')).toBeOnTheScreen();
});
