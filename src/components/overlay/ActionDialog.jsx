import { Button } from '../Button';
import { Dialog } from '../Dialog';

const DEFAULT_ACTIONS = [{ label: 'OK', value: true }];

/** The dialog of `showDialog`. The first action defaults to the `primary` variant, and the others to `secondary`. */
export function ActionDialog({ title, message, actions = DEFAULT_ACTIONS, onResult }) {
  return (
    <Dialog
      isVisible
      title={title}
      message={message}
      onClose={() => onResult(null)}
      actions={actions.map(({ label, value = null, variant, icon }, index) => (
        <Button
          key={label}
          title={label}
          icon={icon}
          variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
          onPress={() => onResult(value)}
        />
      ))}
    />
  );
}
