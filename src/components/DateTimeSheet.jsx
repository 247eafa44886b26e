import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

const TITLES = { date: 'Choose the date', time: 'Choose the time' };

/**
 * The sheet around a date or time picker that is not a dialog itself.
 * @param {{ mode: 'date' | 'time', onDone: () => void, onCancel: () => void }} props
 */
export function DateTimeSheet({ mode, onDone, onCancel, children }) {
  return (
    <BottomSheet isVisible title={TITLES[mode]} onClose={onCancel} footer={<Button title="Done" onPress={onDone} />}>
      {children}
    </BottomSheet>
  );
}
