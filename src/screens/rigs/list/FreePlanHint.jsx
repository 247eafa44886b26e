import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { findRecordRestriction, FREE_LIMITS } from '../../../domain/plan';
import { formatInteger } from '../../../domain/text';
import { useIsPremium } from '../../../hooks/useStores';

function describeUsage(rigCount) {
  return rigCount > FREE_LIMITS.rigCount
    ? `All ${formatInteger(rigCount)} of your rigs stay here. The free plan holds ${FREE_LIMITS.rigCount}, so a new one needs Premium.`
    : `${rigCount} of ${FREE_LIMITS.rigCount} free rigs used.`;
}

/** Tells an angler on the free plan how many rigs are used, and links to Upgrade at the limit. */
export function FreePlanHint({ rigCount }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  if (isPremium) return null;
  const reason = findRecordRestriction(isPremium, { rigCount, sessionCount: 0 }, { rigCount: 1 });

  return (
    <Notice
      message={describeUsage(rigCount)}
      actionLabel={reason ? 'Get unlimited rigs' : undefined}
      onAction={() => navigation.navigate('Upgrade', { reason })}
    />
  );
}
