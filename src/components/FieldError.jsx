import { View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

/**
 * A validation message beside a control. Renders nothing without `message`.
 * @param {{ message?: string | null }} props
 */
export function FieldError({ message }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  message: { flexShrink: 1 },
}));
