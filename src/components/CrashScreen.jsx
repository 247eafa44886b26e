import { View } from 'react-native';

import { createThemedStyles } from '../context/ThemeContext';
import { ErrorState } from './ErrorState';

/**
 * The full-screen fallback of `ErrorBoundary`.
 * @param {{ onRetry: () => void }} props
 */
export function CrashScreen({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ErrorState message="Retie ran into a problem. Everything you saved is still on this phone." onRetry={onRetry} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
