import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { createThemedStyles } from '../../../context/ThemeContext';
import { formatFigures } from '../../../domain/figures';
import { formatInteger } from '../../../domain/text';
import { FigureRow } from './FigureRow';

/**
 * The results of a rig over all its sessions.
 * @param {{ totals: import('../../../domain/figures').Totals }} props
 */
export function RigTotalsCard({ totals }) {
  const styles = useStyles();
  const { catchesPerSession, catchesPerHour, hookRate, meanConfidence } = formatFigures(totals);
  const mainFigures = [
    { label: 'Sessions', value: formatInteger(totals.sessionCount) },
    { label: 'Per session', spokenLabel: 'Catches per session', value: catchesPerSession },
    { label: 'Hook rate', value: hookRate },
    { label: 'Confidence', value: meanConfidence },
  ];
  const otherFigures = [
    { label: 'Catches', value: formatInteger(totals.catchCount) },
    { label: 'Bites', value: formatInteger(totals.biteCount) },
    { label: 'Misses', value: formatInteger(totals.missCount) },
    { label: 'Per hour', spokenLabel: 'Catches per hour', value: catchesPerHour },
  ];

  return (
    <Card style={styles.card}>
      <FigureRow figures={mainFigures} variant="figure" color="primary" />
      {totals.sessionCount > 0 && (
        <>
          <Divider />
          <FigureRow figures={otherFigures} variant="heading" />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({ card: { paddingHorizontal: 0 } }));
