import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { RigPickerSheet } from '../../components/RigPickerSheet';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { findFeatureRestriction, UPGRADE_REASONS } from '../../domain/plan';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsPremium } from '../../hooks/useStores';
import { ComparedRigButton } from './ComparedRigButton';
import { DifferenceTable } from './DifferenceTable';
import { ResultsCard } from './ResultsCard';

const SIDES = [
  { name: 'First rig', color: 'primary' },
  { name: 'Second rig', color: 'secondary' },
];

/** Two rigs side by side, with their differences and results. Route parameters: `{ leftRigId, rightRigId? }`. */
export function CompareScreen({ navigation, route }) {
  const styles = useStyles();
  const { rigs } = useServices();
  const { checkRestriction } = usePlanGate();
  const restriction = findFeatureRestriction(useIsPremium(), UPGRADE_REASONS.compare);
  const [rigIds, setRigIds] = useState([route.params.leftRigId, route.params.rightRigId ?? null]);
  const [pickerSideIndex, setPickerSideIndex] = useState(null);
  const query = useNotebookQuery(
    ['compare', ...rigIds],
    () => Promise.all(rigIds.map((rigId) => rigId && rigs.getRig(rigId))),
    {
      placeholderData: (previousData) => previousData,
    },
  );

  const swapSides = () => setRigIds([rigIds[1], rigIds[0]]);

  function selectRig(rig) {
    if (rig.id === rigIds[1 - pickerSideIndex]) swapSides();
    else setRigIds(rigIds.map((rigId, index) => (index === pickerSideIndex ? rig.id : rigId)));
  }

  function renderContent() {
    if (restriction) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="Compare is part of Premium"
          message="See what changed between two rigs, and what each one caught."
          actions={<Button title="See Premium" onPress={() => checkRestriction(restriction)} />}
        />
      );
    }
    if (!query.data) return <QueryState query={query} subject="these rigs" />;
    const [left, right] = query.data;
    return (
      <ScrollContent>
        <View style={styles.pickers}>
          {SIDES.map((side, index) => (
            <ComparedRigButton
              key={side.name}
              side={side}
              entry={query.data[index]}
              onPress={() => setPickerSideIndex(index)}
            />
          ))}
        </View>
        {left && right ? (
          <>
            <DifferenceTable leftRig={left.rig} rightRig={right.rig} />
            <ResultsCard left={left} right={right} />
          </>
        ) : (
          <EmptyState
            icon="git-compare-outline"
            title="Choose a rig to compare"
            message="You will see what differs between the two, and what each one caught."
            actions={<Button title="Choose a rig" onPress={() => setPickerSideIndex(left ? 1 : 0)} />}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title="Compare"
      onBack={navigation.goBack}
      actions={!restriction && <IconButton icon="swap-horizontal" label="Swap sides" onPress={swapSides} />}
    >
      {renderContent()}
      <RigPickerSheet
        isVisible={pickerSideIndex !== null}
        title="Choose a rig"
        selectedRigId={rigIds[pickerSideIndex]}
        onSelect={selectRig}
        onClose={() => setPickerSideIndex(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  pickers: { flexDirection: 'row', gap: spacing.md },
}));
