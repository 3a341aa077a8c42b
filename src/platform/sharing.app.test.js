import { Share } from 'react-native';
import { sharing } from './sharing.js';

test('resolves when the user dismisses the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(sharing.shareText('חלב')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'חלב' });
});
