import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { listDepthRanges } from '../../../domain/depthRanges';
import { CLARITY_LABELS, CONDITION_LABELS, TIME_OF_DAY_LABELS, WIND_LABELS } from '../../../domain/labels';
import { useDepthUnit } from '../../../hooks/useStores';

const CHOICE_LABELS = { clarity: CLARITY_LABELS, timeOfDay: TIME_OF_DAY_LABELS, wind: WIND_LABELS };

/**
 * The filters on the conditions of a rig's sessions.
 * @param {{ filters: object, onChange: (changes: object) => void }} props
 */
export function ConditionFilters({ filters, onChange }) {
  const depthRanges = listDepthRanges(useDepthUnit());

  return (
    <>
      <View>
        <SectionHeader variant="heading" title="Conditions" />
        <AppText variant="caption" color="textSecondary">
          Only your sessions in these conditions count.
        </AppText>
      </View>
      {Object.entries(CHOICE_LABELS).map(([name, labels]) => (
        <ChipGroup
          key={name}
          label={CONDITION_LABELS[name]}
          labels={labels}
          value={filters[name]}
          canDeselect
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      <ChipGroup
        label={CONDITION_LABELS.depthM}
        labels={Object.fromEntries(depthRanges.map(({ label }) => [label, label]))}
        value={filters.depthRange?.label ?? null}
        canDeselect
        onChange={(value) => onChange({ depthRange: depthRanges.find(({ label }) => label === value) ?? null })}
      />
    </>
  );
}
