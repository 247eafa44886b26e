import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CONDITION_ICONS } from '../../components/conditionIcons';
import { RigThumbnail } from '../../components/diagram/RigThumbnail';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatConditions } from '../../domain/conditions';
import { CONDITION_LABELS } from '../../domain/labels';
import { formatRigName, formatSpeciesAndStyle } from '../../domain/rigs';
import { useDepthUnit } from '../../hooks/useStores';
import { SessionFact } from './SessionFact';
import { SessionResultCard } from './SessionResultCard';

const NOTE_TITLES = { catchNotes: 'Species and sizes caught', notes: 'Session notes' };

/**
 * Every field of a session.
 * @param {{ session: object, rig: object }} props
 */
export function SessionDetails({ session, rig }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const conditionTexts = formatConditions(session.conditions, useDepthUnit());

  return (
    <ScrollContent>
      <SessionResultCard session={session} />
      <Card isPadded={false}>
        <ListRow
          leading={<RigThumbnail components={rig.components} width={44} height={52} />}
          title={formatRigName(rig)}
          subtitle={formatSpeciesAndStyle(rig)}
          hasChevron
          onPress={() => navigation.navigate('RigDetail', { rigId: rig.id })}
        />
      </Card>
      <Card title="Conditions">
        {Object.entries(CONDITION_LABELS).map(([name, label]) => (
          <SessionFact key={name} icon={CONDITION_ICONS[name]} label={label} value={conditionTexts[name]} />
        ))}
      </Card>
      {Object.entries(NOTE_TITLES).map(
        ([name, title]) =>
          session[name] !== null && (
            <Card key={name} title={title} style={styles.notes}>
              <AppText selectable>{session[name]}</AppText>
            </Card>
          ),
      )}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ notes: { gap: spacing.sm } }));
