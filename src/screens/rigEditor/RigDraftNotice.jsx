import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { RIG_DRAFT_KEY_PREFIX } from '../../domain/rigForm';
import { formatRigName } from '../../domain/rigs';
import { cleanText } from '../../domain/text';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useNotebookQuery } from '../../hooks/useNotebookQuery';
import { DISCARD_DRAFT_DIALOG } from './discardDraftDialog';

/**
 * Offers to continue or discard the latest unsaved rig. Renders nothing without one.
 * @param {{ style?: object }} props
 */
export function RigDraftNotice({ style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { drafts } = useServices();
  const { showDialog } = useDialog();
  const handleError = useErrorHandler();
  const { data: rigDrafts } = useNotebookQuery(['rigDrafts'], () => drafts.listDrafts(RIG_DRAFT_KEY_PREFIX));
  if (!rigDrafts?.length) return null;

  const [{ key, content }] = rigDrafts;
  const kindText = content.initial ? 'Unsaved changes' : 'Unsaved rig';

  async function confirmDiscard() {
    if (!(await showDialog(DISCARD_DRAFT_DIALOG))) return;
    await drafts.discardDraft(key).catch((error) => handleError(error, 'The draft was not discarded'));
  }

  return (
    <View style={[styles.notice, style]}>
      <View style={styles.texts}>
        <AppText variant="small" color="onPrimaryContainer">
          {rigDrafts.length > 1 ? `${kindText}, 1 of ${rigDrafts.length}` : kindText}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {cleanText(formatRigName(content.values)) ?? 'No name yet'}
        </AppText>
      </View>
      <Button
        title="Continue"
        size="compact"
        onPress={() => navigation.navigate('RigEditor', { rigId: content.values.id })}
      />
      <IconButton icon="close" label="Discard unsaved rig" color="onPrimaryContainer" onPress={confirmDiscard} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, marginRight: spacing.sm },
}));
