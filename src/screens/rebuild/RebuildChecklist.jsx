import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiagramSurface } from '../../components/diagram/DiagramSurface';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { findChecklistDifferences, formatPartsList } from '../../domain/checklist';
import { createDiagramRows } from '../../domain/diagram/rows';
import { formatRigName } from '../../domain/rigs';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistPhotos } from './ChecklistPhotos';
import { ChecklistStep } from './ChecklistStep';
import { useStepScrolling } from './useStepScrolling';

/**
 * The loaded Rebuild screen.
 * @param {{ checklist: object }} props the result of getChecklist
 */
export function RebuildChecklist({ checklist }) {
  const { rig, photos, parentRig } = checklist;
  const styles = useStyles();
  const navigation = useNavigation();
  const { adapters, checklists } = useServices();
  const handleError = useErrorHandler();
  const { scrollViewRef, recordListLayout, recordStepLayout, scrollToStep } = useStepScrolling();
  const [checkedIds, setCheckedIds] = useState(checklist.checkedIds);
  const rows = useMemo(() => createDiagramRows(rig.components), [rig]);
  const differences = useMemo(() => parentRig && findChecklistDifferences(parentRig, rig), [parentRig, rig]);
  const uncheckedIds = rig.components.map(({ id }) => id).filter((id) => !checkedIds.includes(id));

  function updateProgress(ids) {
    setCheckedIds(ids);
    checklists.saveProgress(rig.id, ids).catch((error) => handleError(error, 'Your progress was not saved'));
  }

  function toggleStep(componentId) {
    adapters.haptics.notifySelection();
    updateProgress(
      checkedIds.includes(componentId) ? checkedIds.filter((id) => id !== componentId) : [...checkedIds, componentId],
    );
  }

  function checkCurrentStep() {
    toggleStep(uncheckedIds[0]);
    scrollToStep(uncheckedIds[1] ?? uncheckedIds[0]);
  }

  function logSession() {
    updateProgress([]);
    navigation.replace('SessionLog', { rigId: rig.id });
  }

  const sharePartsList = () =>
    adapters.sharing.shareText(formatPartsList(rig)).catch((error) => handleError(error, 'The list was not shared'));
  const screenProps = { title: 'Rebuild', subtitle: formatRigName(rig), onBack: navigation.goBack };

  if (rows.length === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="list-outline"
          title="No parts to tie yet"
          message="Add this rig’s line, knots and hook, and they become a checklist."
          actions={
            <Button title="Add parts" icon="add" onPress={() => navigation.navigate('RigEditor', { rigId: rig.id })} />
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      actions={
        <>
          <IconButton
            icon="refresh"
            label="Start over"
            isDisabled={checkedIds.length === 0}
            onPress={() => updateProgress([])}
          />
          <IconButton icon="share-outline" label="Share parts list" onPress={sharePartsList} />
        </>
      }
      footer={
        <ChecklistFooter
          stepCount={rows.length}
          checkedCount={rows.length - uncheckedIds.length}
          onCheckStep={checkCurrentStep}
          onLogSession={logSession}
        />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        {photos.length > 0 && <ChecklistPhotos rigId={rig.id} photos={photos} />}
        {rig.notes && (
          <Card title="Notes">
            <AppText>{rig.notes}</AppText>
          </Card>
        )}
        {differences && (
          <Notice
            icon="git-branch-outline"
            message={[`Differences from ${formatRigName(parentRig)} are marked.`, ...differences.notes].join(' ')}
          />
        )}
        <DiagramSurface style={styles.diagram} onLayout={recordListLayout}>
          {rows.map((row, index) => (
            <ChecklistStep
              key={row.component.id}
              row={row}
              stepNumber={index + 1}
              markerText={differences?.markersByComponentId.get(row.component.id)}
              isChecked={checkedIds.includes(row.component.id)}
              isCurrent={row.component.id === uncheckedIds[0]}
              onPress={() => toggleStep(row.component.id)}
              onLayout={(event) => recordStepLayout(row.component.id, event)}
            />
          ))}
        </DiagramSurface>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  diagram: { paddingVertical: spacing.sm },
}));
