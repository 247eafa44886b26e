/** Sets a form field as typing would: a field that shows an error is validated again. */
export function setFieldValue(form, name, value) {
  form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
}
