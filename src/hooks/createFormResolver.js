import { set } from 'react-hook-form';

/**
 * Returns a react-hook-form resolver for a domain function.
 * @param {(values: object) => { issues: { path: string, message: string }[] }} parseValues its whole result is what
 *   handleSubmit passes on
 */
export function createFormResolver(parseValues) {
  return (values) => {
    const result = parseValues(values);
    const errors = {};
    // In reverse, so that the first issue of a field is the one that stays.
    [...result.issues].reverse().forEach(({ path, message }) => set(errors, path, { type: 'validate', message }));
    return { values: result.issues.length === 0 ? result : {}, errors };
  };
}
