import { OpenRigPickerSheet } from './rigPicker/OpenRigPickerSheet';

/**
 * A searchable sheet of all rigs, last used first. It loads nothing while it is hidden.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} props.title
 * @param {string | null} [props.selectedRigId]
 * @param {(rig: object | null) => void} props.onSelect receives null for the `allRigsLabel` row
 * @param {() => void} props.onClose also called on a selection, before onSelect
 * @param {string} [props.allRigsLabel] adds a first row that selects no rig
 */
export function RigPickerSheet({ isVisible, ...sheetProps }) {
  return isVisible ? <OpenRigPickerSheet {...sheetProps} /> : null;
}
