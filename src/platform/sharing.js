import { Share } from 'react-native';

/** The system share sheet. */
export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
