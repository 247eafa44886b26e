import { useEffect, useMemo, useState } from 'react';

/**
 * Tracks which collapsible groups of form fields are expanded. A group has the name of its form value, such as
 * "conditions".
 */
export function useExpandedGroups(form) {
  const [expandedNames, setExpandedNames] = useState([]);
  const [focusRequest, setFocusRequest] = useState(null);

  // The field exists only after the render that expands its group.
  useEffect(() => {
    if (focusRequest) form.setFocus(focusRequest.fieldName);
  }, [form, focusRequest]);

  return useMemo(
    () => ({
      isExpanded: (name) => expandedNames.includes(name),
      toggleGroup: (name) =>
        setExpandedNames((names) =>
          names.includes(name) ? names.filter((other) => other !== name) : [...names, name],
        ),
      collapseGroups: () => setExpandedNames([]),

      /** Expands only the group of this field, and focuses the field. */
      revealField(fieldName) {
        setExpandedNames([fieldName.split('.').slice(0, -1).join('.')]);
        setFocusRequest({ fieldName });
      },
    }),
    [expandedNames],
  );
}
