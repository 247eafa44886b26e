import { useDialog } from '../../components/DialogProvider';
import { useServices } from '../../context/ServicesContext';
import { findUsualIndex } from '../../domain/componentOrder';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';
import { MAX_COMPONENT_COUNT } from '../../domain/limits';
import { findComponentRestriction, UPGRADE_REASONS } from '../../domain/plan';
import { isComponentEmpty } from '../../domain/rigForm';
import { createEmptyComponent } from '../../domain/rigs';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsPremium } from '../../hooks/useStores';
import { useKeyedList } from './useKeyedList';

const COMPONENT_LIMIT_DIALOG = {
  title: 'This rig is full',
  message: `A rig holds at most ${MAX_COMPONENT_COUNT} parts. Remove one to add another.`,
};

/** Returns useKeyedList of the form's components, with the actions that apply the plan and the component limit. */
export function useComponentList(form, savedComponents) {
  const { adapters } = useServices();
  const { showDialog } = useDialog();
  const { checkRestriction } = usePlanGate();
  const isPremium = useIsPremium();
  const list = useKeyedList(form, 'components');
  const types = list.ids.map((id) => list.getItem(id).type);

  return {
    ...list,
    types,

    /** Returns the props of ComponentFields. */
    getFieldsProps: (id) => ({
      form,
      name: list.getItemName(id),
      savedComponent: savedComponents.find((component) => component.id === id),
      onLockedPress: () => checkRestriction(UPGRADE_REASONS.componentField),
    }),

    /** Adds an empty component and returns its id, or explains the refusal and returns null. */
    addComponent(type, index = findUsualIndex(types, type)) {
      const component = createEmptyComponent(adapters.crypto.createUuid(), type, index);
      if (!checkRestriction(findComponentRestriction(isPremium, [component], []))) return null;
      if (list.ids.length >= MAX_COMPONENT_COUNT) {
        showDialog(COMPONENT_LIMIT_DIALOG);
        return null;
      }
      list.insertItem(component, index);
      return component.id;
    },

    removeComponent(id) {
      const component = list.getItem(id);
      list.removeItem(id, isComponentEmpty(component) ? null : `${COMPONENT_TYPE_LABELS[component.type]} removed.`);
    },
  };
}
