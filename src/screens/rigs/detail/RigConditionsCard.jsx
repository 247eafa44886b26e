import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatConditions } from '../../../domain/conditions';
import { CONDITION_LABELS } from '../../../domain/labels';
import { useDepthUnit } from '../../../hooks/useStores';

/** The conditions that a rig is meant for. Renders nothing if none is set. */
export function RigConditionsCard({ conditions }) {
  const styles = useStyles();
  const entries = Object.entries(formatConditions(conditions, useDepthUnit())).filter(([, text]) => text);
  if (entries.length === 0) return null;

  return (
    <Card title="Conditions">
      <View style={styles.grid}>
        {entries.map(([name, text]) => (
          <View key={name} accessible style={styles.cell}>
            <AppText variant="overline" color="textSecondary">
              {CONDITION_LABELS[name]}
            </AppText>
            <AppText weight="medium">{text}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', gap: 2 },
}));
