import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { RIG_SORT_LABELS } from '../../../domain/rigFilters';
import { useRigSort } from './useRigSort';

const SORT_DESCRIPTIONS = {
  lastUsed: 'Most recently fished or created first',
  name: 'A to Z',
  newest: 'Most recently created first',
  catchRate: 'Most catches per session first',
};

/** Shows the order of the Rigs list, and opens the menu that changes it. */
export function RigSortButton() {
  const { showMenu } = useDialog();
  const { sort, setSort } = useRigSort();

  async function chooseSort() {
    const chosenSort = await showMenu({
      title: 'Sort rigs',
      options: Object.entries(RIG_SORT_LABELS).map(([value, label]) => ({
        value,
        label,
        subtitle: SORT_DESCRIPTIONS[value],
        isSelected: value === sort,
      })),
    });
    if (chosenSort) setSort(chosenSort);
  }

  return (
    <Button
      title={RIG_SORT_LABELS[sort]}
      aria-label={`Sort: ${RIG_SORT_LABELS[sort]}`}
      icon="swap-vertical"
      variant="secondary"
      size="compact"
      onPress={chooseSort}
    />
  );
}
