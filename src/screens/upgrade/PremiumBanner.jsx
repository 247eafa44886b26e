import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DiagramSurface } from '../../components/diagram/DiagramSurface';
import { FloatIllustration } from '../../components/FloatIllustration';
import { createThemedStyles } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';

/**
 * An illustrated headline about Premium.
 * @param {{ title: string, message: string }} props
 */
export function PremiumBanner({ title, message }) {
  const styles = useStyles();
  return (
    <DiagramSurface style={styles.banner}>
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      <View style={styles.illustration}>
        <FloatIllustration size={76} />
      </View>
    </DiagramSurface>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  title: { color: DIAGRAM_COLORS.text },
  message: { color: DIAGRAM_COLORS.textSecondary },
  illustration: { borderWidth: 2, borderColor: DIAGRAM_COLORS.sky, borderRadius: radii.pill },
}));
