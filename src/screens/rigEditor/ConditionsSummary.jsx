import { useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { parseConditionsValues, summarizeConditions } from '../../domain/conditions';

/** The form value `conditions` in one line, or the reason why it is invalid. */
export function ConditionsSummary({ control }) {
  const values = useWatch({ control, name: 'conditions' });
  const { conditions, issues } = parseConditionsValues(values);
  const [issue] = issues;
  return (
    <AppText variant="caption" color={issue ? 'danger' : 'textSecondary'}>
      {issue?.message ?? (summarizeConditions(conditions, values.depthUnit) || 'Not set')}
    </AppText>
  );
}
