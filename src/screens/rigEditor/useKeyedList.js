import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useToast } from '../../components/ToastProvider';
import { moveIdToIndex } from '../../domain/keyedList';

/**
 * Edits the form value listName, which is a keyed list (src/domain/keyedList.js). The caller renders again when the
 * order changes, not when a field of an item does.
 */
export function useKeyedList(form, listName) {
  const { showToast, hideToast } = useToast();
  const idsName = `${listName}.ids`;
  const ids = useWatch({ control: form.control, name: idsName });

  // Undo must not outlive the form.
  useEffect(() => hideToast, [hideToast]);

  const getItemName = (id) => `${listName}.byId.${id}`;
  // A copy, because react-hook-form changes its value objects in place.
  const getItem = (id) => ({ ...form.getValues(getItemName(id)) });
  const setIds = (nextIds) => form.setValue(idsName, nextIds);
  const moveItem = (id, index) => setIds(moveIdToIndex(form.getValues(idsName), id, index));

  /** The default index is the end. */
  function insertItem(item, index = Infinity) {
    // An Undo after this insertion could exceed the list's limit.
    hideToast();
    form.setValue(getItemName(item.id), item);
    moveItem(item.id, index);
  }

  /** With undoMessage, a toast offers to put the item back. */
  function removeItem(id, undoMessage) {
    const item = getItem(id);
    const undoRemoval = () => insertItem(item, ids.indexOf(id));
    setIds(ids.filter((otherId) => otherId !== id));
    if (undoMessage) showToast({ message: undoMessage, actionLabel: 'Undo', onAction: undoRemoval });
  }

  return { ids, setIds, getItemName, getItem, insertItem, moveItem, removeItem };
}
