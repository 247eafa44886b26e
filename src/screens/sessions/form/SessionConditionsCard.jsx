import { Card } from '../../../components/Card';
import { ConditionsFields } from '../../../components/ConditionsFields';
import { PrefillLabel } from './PrefillLabel';
import { TimeOfDayHint } from './TimeOfDayHint';

/**
 * The conditions that the angler observed.
 * @param {{ form: object, isNew: boolean, onLayout: Function }} props
 */
export function SessionConditionsCard({ form, isNew, onLayout }) {
  return (
    <Card title="Conditions" trailing={isNew && <PrefillLabel control={form.control} />} onLayout={onLayout}>
      <TimeOfDayHint form={form} />
      <ConditionsFields control={form.control} />
    </Card>
  );
}
