import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useServices } from '../../context/ServicesContext';
import { filterTerms } from '../../domain/suggestions';

/**
 * Chips with the terms that match the text of a form field. An earlier entry has a clock icon.
 * @param {object} props
 * @param {string} props.name the field
 * @param {string} props.kind a kind of listRigTerms
 * @param {string[]} [props.excludedLabels]
 * @param {(term: import('../../domain/suggestions').Term) => void} props.onSelect
 */
export function Suggestions({ control, name, kind, excludedLabels, onSelect }) {
  const { suggestions } = useServices();
  const text = useWatch({ control, name });
  // Not useNotebookQuery: inside a sheet there is no navigation context.
  const { data: terms = [] } = useQuery({ queryKey: ['terms', kind], queryFn: () => suggestions.listTerms(kind) });
  const matchingTerms = filterTerms(terms, text, excludedLabels);
  if (matchingTerms.length === 0) return null;

  return (
    <ChipRow isScrollable>
      {matchingTerms.map((term) => (
        <Chip
          key={term.key}
          label={term.label}
          aria-label={`Use ${term.label}`}
          icon={term.rigId && 'time-outline'}
          onPress={() => onSelect(term)}
        />
      ))}
    </ChipRow>
  );
}
