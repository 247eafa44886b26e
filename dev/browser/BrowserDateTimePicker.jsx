import { useState } from 'react';
import { DateTimeSheet } from '../../src/components/DateTimeSheet';
import { useTheme } from '../../src/context/ThemeContext';
import { applyPickerText, formatPickerText } from '../fakes/dateTimeText';

/** The date and time picker of the browser preview: an HTML input. */
export function BrowserDateTimePicker({ mode, localTime, onConfirm, onCancel }) {
  const { colors, fonts, isDark, radii, spacing } = useTheme();
  const [text, setText] = useState(formatPickerText(localTime, mode));

  return (
    <DateTimeSheet mode={mode} onDone={() => onConfirm(applyPickerText(localTime, mode, text))} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={`New ${mode}`}
        defaultValue={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.sm,
          background: colors.inputBackground,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${fonts.regular}`,
        }}
      />
    </DateTimeSheet>
  );
}
