import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { DIAGRAM_COLORS } from '../../domain/diagram/palette';
import { FeatureList } from '../upgrade/FeatureList';
import { RULE_TOPICS, RULES_REMINDER } from './rulesContent';
import { WaterIllustration } from './WaterIllustration';

/** The first screen of a new installation. */
export function RulesNoticeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { stores } = useServices();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.banner}>
          <WaterIllustration />
          <AppText variant="largeTitle" maxFontSizeMultiplier={1} style={styles.name}>
            Retie
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.subtitle}>
            Fishing Rig Recipe Notebook
          </AppText>
        </View>
        <View style={styles.notice}>
          <AppText role="heading" variant="largeTitle">
            Know your local rules
          </AppText>
          <AppText color="textSecondary">{RULES_REMINDER}</AppText>
          <FeatureList items={RULE_TOPICS} />
        </View>
      </ScrollView>
      <Button
        title="I understand"
        style={styles.button}
        onPress={() => stores.settings.setState({ hasSeenRulesNotice: true })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: isDark ? DIAGRAM_COLORS.ink : DIAGRAM_COLORS.sky },
  content: { flexGrow: 1 },
  banner: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.xl,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  name: { color: DIAGRAM_COLORS.text, fontSize: 40, lineHeight: 46 },
  subtitle: { color: DIAGRAM_COLORS.label },
  notice: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.xs },
  button: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
}));
