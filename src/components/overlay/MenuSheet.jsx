import { BottomSheet } from '../BottomSheet';
import { ListRow } from '../ListRow';

/** The sheet of `showMenu`. */
export function MenuSheet({ title, options, onResult }) {
  return (
    <BottomSheet isVisible isPadded={false} title={title} onClose={() => onResult(null)}>
      {options.map(({ label, value, ...rowProps }, index) => (
        <ListRow key={index} title={label} onPress={() => onResult(value)} {...rowProps} />
      ))}
    </BottomSheet>
  );
}
