import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RigPhoto } from '../../../components/RigPhoto';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';

const ASPECT_RATIO = 3 / 2;
const MAX_PHOTO_HEIGHT = 280;

/**
 * A rig's photos in one swipeable row, with the edge of the next one in view.
 * @param {{ photos: object[], onOpenPhoto: (photoIndex: number) => void }} props
 */
export function PhotoStrip({ photos, onOpenPhoto }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const width = photos.length === 1 ? contentWidth : contentWidth - spacing.xl;
  const size = { width, height: Math.min(width / ASPECT_RATIO, MAX_PHOTO_HEIGHT) };

  function renderPhoto({ item: photo, index }) {
    return (
      <Pressable
        role="button"
        aria-label={[`Open photo ${index + 1} of ${photos.length}`, photo.caption].filter(Boolean).join(': ')}
        onPress={() => onOpenPhoto(index)}
        style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      >
        <RigPhoto photo={photo} style={size} />
        {photo.caption && (
          <View style={styles.caption}>
            <AppText variant="label" color="onPhoto" numberOfLines={1}>
              {photo.caption}
            </AppText>
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <FlatList
      horizontal
      data={photos}
      renderItem={renderPhoto}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, spacing }) => ({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.chip },
  pressed: { opacity: opacity.pressed },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.photoScrim,
  },
}));
