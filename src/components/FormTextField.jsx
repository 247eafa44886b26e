import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/**
 * A `TextField` bound to a react-hook-form field, so that typing renders only this field again.
 * `onChangeText` and `onBlur` run after the form's own handlers. Other props go to `TextField`.
 * @param {object} props
 * @param {string} props.name
 * @param {import('react-hook-form').Control} [props.control] Defaults to that of the enclosing `FormProvider`.
 */
export function FormTextField({ name, control, onChangeText, onBlur, ...textFieldProps }) {
  const {
    field: { ref, value, onChange: changeValue, onBlur: markTouched },
    fieldState: { error },
  } = useController({ name, control });

  function handleChangeText(text) {
    changeValue(text);
    onChangeText?.(text);
  }

  function handleBlur(event) {
    markTouched();
    onBlur?.(event);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
}
