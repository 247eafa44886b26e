import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles } from '../../context/ThemeContext';
import { findPhotoRestriction } from '../../domain/plan';
import { getRigDraftKey } from '../../domain/rigForm';
import { formatCount } from '../../domain/text';
import { useIsPremium } from '../../hooks/useStores';
import { PhotoRow } from './PhotoRow';
import { useKeyedList } from './useKeyedList';
import { usePhotoImport } from './usePhotoImport';

const IMPORTING_MESSAGE = 'Adding photos…';

function getHint({ isImporting, isLocked }) {
  if (isImporting) return IMPORTING_MESSAGE;
  return isLocked ? 'More photos come with Premium.' : 'Photos are saved without their location.';
}

/**
 * The rig's photos, and the buttons that add more.
 * @param {{ form: object, isImporting: boolean, onImportingChange: (isImporting: boolean) => void }} props
 */
export function PhotosCard({ form, isImporting, onImportingChange }) {
  const styles = useStyles();
  const photoList = useKeyedList(form, 'photos');
  const addPhotos = usePhotoImport({ photoList, draftKey: getRigDraftKey(form.getValues('id')), onImportingChange });
  const photoCount = photoList.ids.length;
  const isLocked = findPhotoRestriction(useIsPremium(), photoCount, 1) !== null;
  const buttonProps = { variant: 'secondary', isDisabled: isImporting, style: styles.button };
  useAnnouncement(isImporting ? IMPORTING_MESSAGE : null);

  return (
    <Card title="Photos" trailingText={photoCount > 0 ? formatCount(photoCount, 'photo') : undefined}>
      {photoList.ids.map((id, index) => (
        <PhotoRow key={id} control={form.control} photoList={photoList} index={index} />
      ))}
      <View style={styles.buttons}>
        <Button
          title="Camera"
          icon={isLocked ? 'lock-closed' : 'camera-outline'}
          onPress={() => addPhotos('camera')}
          {...buttonProps}
        />
        <Button
          title="Library"
          icon={isLocked ? 'lock-closed' : 'images-outline'}
          onPress={() => addPhotos('library')}
          {...buttonProps}
        />
      </View>
      <AppText variant="small" color="textSecondary">
        {getHint({ isImporting, isLocked })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
