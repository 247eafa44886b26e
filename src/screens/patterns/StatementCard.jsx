import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CONDITION_ICONS } from '../../components/conditionIcons';
import { ColorSwatch } from '../../components/diagram/ColorSwatch';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { createThemedStyles } from '../../context/ThemeContext';
import { FACTOR_LABELS, formatStatementParts } from '../../domain/patterns';
import { formatCount } from '../../domain/text';
import { MeanBar } from './MeanBar';

const FACTOR_ICONS = { ...CONDITION_ICONS, lureColor: 'color-palette-outline' };

/**
 * One statement with its sample size and its paired bars.
 * @param {object} props
 * @param {import('../../domain/patterns').Statement} props.statement
 * @param {string | null} props.species
 * @param {number} props.maxMean The mean that fills a bar.
 * @param {() => void} [props.onPress]
 */
export function StatementCard({ statement, species, maxMean, onPress, style }) {
  const styles = useStyles();
  const { factor, label, sessionCount, catchCount, otherSessionCount, otherCatchCount } = statement;
  const parts = formatStatementParts(statement, species);
  const hasOtherSessions = otherSessionCount > 0;

  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.factor}>
          <Icon name={FACTOR_ICONS[factor]} size={16} color="primary" />
          <AppText variant="overline" color="primary">
            {FACTOR_LABELS[factor]}
          </AppText>
          {factor === 'lureColor' && <ColorSwatch colorText={label} />}
        </View>
        <Tag label={formatCount(sessionCount, 'session')} />
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      <AppText>
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} weight="bold">
              {part}
            </AppText>
          ),
        )}
      </AppText>
      <View style={styles.bars}>
        <MeanBar label={label} catchCount={catchCount} sessionCount={sessionCount} maxMean={maxMean} />
        {hasOtherSessions && (
          <MeanBar
            isMuted
            label="Otherwise"
            catchCount={otherCatchCount}
            sessionCount={otherSessionCount}
            maxMean={maxMean}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  factor: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bars: { gap: spacing.xs },
}));
