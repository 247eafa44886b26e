import { useNavigation } from '@react-navigation/native';
import { Pressable, ScrollView } from 'react-native';
import { RigPhoto } from '../../components/RigPhoto';
import { createThemedStyles } from '../../context/ThemeContext';

/** A strip of the rig's photos, each of which opens the full-screen viewer. */
export function ChecklistPhotos({ rigId, photos }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, photoIndex) => (
        <Pressable
          key={photo.id}
          role="button"
          aria-label={`Open photo ${photoIndex + 1} of ${photos.length}`}
          style={({ pressed }) => pressed && styles.pressed}
          onPress={() => navigation.navigate('PhotoViewer', { rigId, photoIndex })}
        >
          <RigPhoto photo={photo} style={styles.photo} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ opacity, radii, spacing }) => ({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  photo: { width: 128, height: 96, borderRadius: radii.md },
  pressed: { opacity: opacity.pressed },
}));
