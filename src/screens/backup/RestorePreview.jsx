import { useState } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { RestorePreviewList } from './RestorePreviewList';

/**
 * Shows what a restore would change, and lets the angler choose the deleted records to recover.
 * @param {object} props
 * @param {import('../../services/backup/restorePreview').RestorePreview} props.preview
 * @param {(recoveredIds: string[]) => void} props.onRestore
 * @param {() => void} props.onClose
 */
export function RestorePreview({ preview, onRestore, onClose }) {
  const [selectedIds, setSelectedIds] = useState(new Set());

  return (
    <Screen
      title="Restore backup"
      onClose={onClose}
      footer={
        <BottomBar>
          <Button title="Restore" icon="arrow-undo-outline" onPress={() => onRestore([...selectedIds])} />
        </BottomBar>
      }
    >
      <RestorePreviewList preview={preview} selectedIds={selectedIds} onSelectionChange={setSelectedIds} />
    </Screen>
  );
}
