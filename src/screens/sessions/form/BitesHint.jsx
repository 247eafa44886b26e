import { useWatch } from 'react-hook-form';

import { Notice } from '../../../components/Notice';
import { suggestBiteCount } from '../../../domain/counts';
import { formatInteger } from '../../../domain/text';

/**
 * Offers to raise bites while catches plus misses exceed them.
 * @param {{ form: object }} props
 */
export function BitesHint({ form }) {
  const biteCount = useWatch({ control: form.control, compute: suggestBiteCount });
  if (biteCount === null) return null;

  function raiseBites() {
    form.setValue('bites', String(biteCount));
    form.trigger(['bites', 'misses']);
  }

  return (
    <Notice
      icon="bulb-outline"
      message="Each catch and each miss began with a bite."
      actionLabel={`Raise bites to ${formatInteger(biteCount)}`}
      onAction={raiseBites}
    />
  );
}
