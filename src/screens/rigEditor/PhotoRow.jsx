import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { RigPhoto } from '../../components/RigPhoto';
import { createThemedStyles } from '../../context/ThemeContext';
import { MAX_LENGTHS } from '../../domain/limits';

const PHOTO_WIDTH = 96;
const PHOTO_HEIGHT = 120;

/**
 * One photo with its caption, and the buttons that move and remove it.
 * @param {{ control: object, photoList: object, index: number }} props `photoList` is the result of useKeyedList
 */
export function PhotoRow({ control, photoList, index }) {
  const styles = useStyles();
  const { ids } = photoList;
  const id = ids[index];
  const photoName = `photo ${index + 1}`;

  return (
    <View style={styles.row}>
      <RigPhoto photo={photoList.getItem(id)} style={styles.photo} />
      <View style={styles.controls}>
        <FormTextField
          control={control}
          name={`${photoList.getItemName(id)}.caption`}
          label="Caption"
          aria-label={`Caption of ${photoName}`}
          maxLength={MAX_LENGTHS.caption}
        />
        <View style={styles.buttons}>
          {ids.length > 1 && (
            <>
              <IconButton
                icon="arrow-up"
                label={`Move ${photoName} up`}
                size={21}
                isDisabled={index === 0}
                onPress={() => photoList.moveItem(id, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${photoName} down`}
                size={21}
                isDisabled={index === ids.length - 1}
                onPress={() => photoList.moveItem(id, index + 1)}
              />
            </>
          )}
          <IconButton
            icon="trash-outline"
            label={`Remove ${photoName}`}
            color="textSecondary"
            size={21}
            style={styles.removeButton}
            onPress={() => photoList.removeItem(id, 'Photo removed.')}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  photo: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT, borderRadius: radii.sm },
  controls: { flex: 1 },
  buttons: { flexDirection: 'row' },
  removeButton: { marginLeft: 'auto' },
}));
