import { getDocumentAsync } from 'expo-document-picker';

/** The system's file picker. */
export const documentPicker = {
  /** Returns the URI of a copy of the chosen file in the cache directory, or null after a cancellation. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    return canceled ? null : assets[0].uri;
  },
};
