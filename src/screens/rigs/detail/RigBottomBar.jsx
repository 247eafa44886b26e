import { useNavigation } from '@react-navigation/native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { useSessionDraft } from '../../../hooks/useSessionDraft';

/** The main actions of Rig Detail. */
export function RigBottomBar({ rigId }) {
  const navigation = useNavigation();
  const sessionDraft = useSessionDraft(rigId);

  return (
    <BottomBar>
      <Button
        title="Rebuild"
        icon="checkbox-outline"
        variant="outline"
        onPress={() => navigation.navigate('Rebuild', { rigId })}
      />
      <Button
        title={sessionDraft ? 'Continue session' : 'Log session'}
        icon={sessionDraft ? 'play' : 'add'}
        onPress={() => navigation.navigate('SessionLog', { rigId })}
      />
    </BottomBar>
  );
}
