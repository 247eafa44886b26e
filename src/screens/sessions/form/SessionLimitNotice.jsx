import { Notice } from '../../../components/Notice';
import { useServices } from '../../../context/ServicesContext';
import { findRecordRestriction, FREE_LIMITS } from '../../../domain/plan';
import { useNotebookQuery } from '../../../hooks/useNotebookQuery';
import { useIsPremium } from '../../../hooks/useStores';

/** Warns before the angler fills in a session for which the plan has no room. */
export function SessionLimitNotice() {
  const { rigs } = useServices();
  const isPremium = useIsPremium();
  const { data: usage } = useNotebookQuery(['usage'], rigs.getUsage, { enabled: !isPremium });
  if (!usage || !findRecordRestriction(isPremium, usage, { sessionCount: 1 })) return null;

  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={`The free plan holds ${FREE_LIMITS.sessionCount} sessions. Saving this one needs Premium, and you can keep it as a draft until then.`}
    />
  );
}
