import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PatternsCaption } from '../../components/PatternsCaption';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { createThemedStyles } from '../../context/ThemeContext';
import { calculateMaxMean } from '../../domain/patterns';
import { UPGRADE_REASONS } from '../../domain/plan';
import { usePlanGate } from '../../hooks/usePlanGate';
import { StatementCard } from './StatementCard';

const EXAMPLE_STATEMENT = {
  factor: 'clarity',
  label: 'Stained',
  sessionCount: 7,
  catchCount: 16,
  otherSessionCount: 10,
  otherCatchCount: 8,
};

/** Explains Patterns on the free plan, with an example and a link to Upgrade. */
export function LockedPatterns() {
  const styles = useStyles();
  const { checkFeature } = usePlanGate();

  return (
    <ScrollContent>
      <View style={styles.introduction}>
        <Tag icon="lock-closed" label="Premium" />
        <AppText role="heading" aria-level={2} variant="title" align="center">
          See what has worked for you
        </AppText>
        <AppText color="textSecondary" align="center">
          Patterns compares your catches by water, wind, depth, time of day and lure color, for each species. Sessions
          that you log on the free plan count too.
        </AppText>
      </View>
      <Button title="Unlock Patterns" onPress={() => checkFeature(UPGRADE_REASONS.patterns)} />
      <SectionHeader title="Example, not your data" style={styles.exampleHeader} />
      <StatementCard statement={EXAMPLE_STATEMENT} species="Pike" maxMean={calculateMaxMean([EXAMPLE_STATEMENT])} />
      <PatternsCaption />
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  exampleHeader: { marginTop: spacing.md },
}));
