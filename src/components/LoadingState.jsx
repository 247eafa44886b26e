import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/**
 * A centered spinner that fills its parent.
 * @param {{ message?: string }} props `message` is shown, and names the spinner.
 */
export function LoadingState({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessible aria-label={message ?? 'Loading'} size="large" color={colors.primary} />
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
}));
