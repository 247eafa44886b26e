import Share from 'react-native-share';

/** Offers several files in one share sheet, which expo-sharing cannot do. */
export function shareFiles(uris, mimeType) {
  return Share.open({ urls: uris, type: mimeType, failOnCancel: false });
}
