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
      <View accessible role="progressbar" aria-label={message ?? 'Loading'}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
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
