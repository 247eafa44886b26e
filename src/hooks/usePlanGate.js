import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { findFeatureRestriction, findRecordRestriction } from '../domain/plan';

/** Returns checks for use before an action. Each returns true if the plan allows it, and otherwise opens Upgrade. */
export function usePlanGate() {
  const navigation = useNavigation();
  const { notebook, rigs } = useServices();

  /** @param {string | null} restriction the result of a `find…Restriction` function */
  function checkRestriction(restriction) {
    if (restriction) navigation.navigate('Upgrade', { reason: restriction });
    return !restriction;
  }

  return {
    checkRestriction,
    checkFeature: (reason) => checkRestriction(findFeatureRestriction(notebook.isPremium(), reason)),
    /** @param {{ rigCount?: number, sessionCount?: number }} addition */
    checkCapacity: async (addition) =>
      checkRestriction(findRecordRestriction(notebook.isPremium(), await rigs.getUsage(), addition)),
  };
}
