import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { RigPhoto } from '../../../components/RigPhoto';
import { createThemedStyles } from '../../../context/ThemeContext';

/** The shown photo and its two neighbours: each takes up to 16 MB when decoded. */
const MOUNTED_PHOTO_COUNT = 3;

/**
 * Photos that page by swipe or button, and zoom by pinch or double tap. A single tap hides or shows the controls.
 * @param {{ photos: object[], initialIndex: number, onClose: () => void }} props photos is not empty
 */
export function PhotoPager({ photos, initialIndex, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef(null);
  const lastIndex = photos.length - 1;
  const [index, setIndex] = useState(Math.min(initialIndex, lastIndex));
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { caption } = photos[index];

  const renderPhoto = useCallback(
    (photo) => <RigPhoto photo={photo} contentFit="contain" isFullSize style={{ width, height }} />,
    [width, height],
  );

  function showPhoto(nextIndex) {
    galleryRef.current.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PHOTO_COUNT}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
      />
      {areControlsVisible && (
        <View style={[styles.bar, styles.topBar, { paddingTop: insets.top }]}>
          <IconButton icon="close" label="Close" color="onPhoto" onPress={onClose} />
          <AppText role="heading" variant="heading" color="onPhoto" style={styles.title}>
            {`Photo ${index + 1} of ${photos.length}`}
          </AppText>
          {lastIndex > 0 && (
            <>
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                color="onPhoto"
                isDisabled={index === 0}
                onPress={() => showPhoto(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                color="onPhoto"
                isDisabled={index === lastIndex}
                onPress={() => showPhoto(index + 1)}
              />
            </>
          )}
        </View>
      )}
      {areControlsVisible && caption && (
        <View style={[styles.bar, styles.captionBar, { paddingBottom: insets.bottom }]}>
          <AppText color="onPhoto" align="center" style={styles.caption}>
            {caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { position: 'absolute', right: 0, left: 0, backgroundColor: colors.photoScrim },
  topBar: { top: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.lg },
  captionBar: { bottom: 0, pointerEvents: 'none' },
  caption: { padding: spacing.lg },
}));
