import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles } from '../../context/ThemeContext';

/**
 * The progress and the main action: the current step, then Log session.
 * @param {{ stepCount: number, checkedCount: number, onCheckStep: () => void, onLogSession: () => void }} props
 */
export function ChecklistFooter({ stepCount, checkedCount, onCheckStep, onLogSession }) {
  const styles = useStyles();
  const isComplete = checkedCount === stepCount;
  const progressText = isComplete ? 'Ready to fish' : `${checkedCount} of ${stepCount} done`;
  useAnnouncement(progressText);

  return (
    <BottomBar
      header={
        <View style={styles.progress}>
          <ProgressBar label="Rebuild progress" value={checkedCount} max={stepCount} style={styles.bar} />
          <AppText variant="label">{progressText}</AppText>
        </View>
      }
    >
      {isComplete ? (
        <Button title="Log session" icon="add" onPress={onLogSession} />
      ) : (
        <Button title="Mark step done" icon="checkmark" onPress={onCheckStep} />
      )}
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
}));
