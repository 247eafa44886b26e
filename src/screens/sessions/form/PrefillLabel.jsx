import { useWatch } from 'react-hook-form';

import { Tag } from '../../../components/Tag';
import { hasRigConditions } from '../../../domain/sessionForm';
import { useLiveRig } from '../useLiveRig';

/**
 * Marks the conditions of a new session while they are still those of its rig.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function PrefillLabel({ control }) {
  const [rigId, conditions] = useWatch({ control, name: ['rigId', 'conditions'] });
  const rig = useLiveRig(rigId);
  const isPrefilled = rig && Object.values(rig.conditions).some((value) => value !== null);
  return isPrefilled && hasRigConditions(conditions, rig) ? <Tag label="From this rig" /> : null;
}
