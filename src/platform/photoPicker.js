import * as ImagePicker from 'expo-image-picker';

const convertResult = ({ canceled, assets }) => ({
  isDenied: false,
  uris: canceled ? [] : assets.map(({ uri }) => uri),
});
const DENIED_RESULT = { isDenied: true, uris: [] };

/** Both methods return `{ isDenied, uris }`. uris is empty after a cancellation. */
export const photoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : DENIED_RESULT;
  },

  async pickFromLibrary(maxCount) {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) return DENIED_RESULT;
    const options = {
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    };
    return convertResult(await ImagePicker.launchImageLibraryAsync(options));
  },
};
