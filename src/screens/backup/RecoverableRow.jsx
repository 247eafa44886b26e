import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatRecordCounts } from '../../domain/recordCounts';
import { formatLocalDate, getLocalTime } from '../../domain/sessionTime';
import { formatCount } from '../../domain/text';

function describeItem({ type, entity, childCounts }) {
  if (type === 'photo') return entity.caption ? `Photo · ${entity.caption}` : 'Photo';
  if (type === 'session') {
    const dateText = formatLocalDate(getLocalTime(entity), 'MMM d, yyyy');
    return `Session on ${dateText} · ${formatCount(entity.catches, 'catch', 'catches')}`;
  }
  const childrenText = formatRecordCounts(childCounts);
  return childrenText ? `Rig with ${childrenText}` : 'Rig';
}

/**
 * A checkbox for one record that the backup holds and that is deleted on the phone.
 * @param {object} props
 * @param {import('../../services/backup/restorePreview').RecoverableItem} props.item
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export function RecoverableRow({ item, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={item.rigName}
        subtitle={describeItem(item)}
        leading={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={onPress}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { marginTop: spacing.sm } }));
