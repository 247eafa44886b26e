import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const PLACEHOLDERS = {
  missing: { icon: 'cloud-download-outline', message: 'Not on this phone yet' },
  unreadable: { icon: 'alert-circle-outline', message: 'Photo can’t be opened' },
};

/**
 * A stored photo, or a placeholder that says why it cannot be shown.
 * @param {object} props
 * @param {{ contentHash: string, caption: string | null }} props.photo
 * @param {object} props.style sets the size
 * @param {'cover' | 'contain'} [props.contentFit]
 * @param {boolean} [props.isFullSize] decodes every pixel, for zooming. The default decodes at the size of the view
 * @param {boolean} [props.isCompact] the placeholder shows only its icon
 */
export function RigPhoto({ photo, style, contentFit = 'cover', isFullSize = false, isCompact = false }) {
  const styles = useStyles();
  const { photos } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['photoUri', photo.contentHash],
    queryFn: () => photos.getLocalUri(photo.contentHash),
  });
  const [failedUri, setFailedUri] = useState(null);
  const placeholder = uri === null ? PLACEHOLDERS.missing : uri === failedUri && PLACEHOLDERS.unreadable;

  return (
    <View style={[styles.frame, style]}>
      {placeholder && (
        <View style={styles.placeholder}>
          <Icon name={placeholder.icon} size={22} color="textSecondary" />
          {!isCompact && (
            <AppText variant="small" color="textSecondary" align="center" numberOfLines={3}>
              {placeholder.message}
            </AppText>
          )}
        </View>
      )}
      {uri && !placeholder && (
        <Image
          source={{ uri }}
          accessibilityLabel={photo.caption ?? 'Rig photo'}
          contentFit={contentFit}
          recyclingKey={photo.contentHash}
          cachePolicy="memory"
          allowDownscaling={!isFullSize}
          enforceEarlyResizing={!isFullSize}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.chip,
  },
}));
