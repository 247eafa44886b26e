import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The system's share sheet, for a text or one file. */
export const sharing = {
  shareText: (message) => Share.share({ message }),
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
