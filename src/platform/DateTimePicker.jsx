import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode the part of localTime that changes
 * @property {number} localTime a wall-clock reading counted as UTC, so each picker runs in the time zone UTC
 * @property {boolean} uses24HourClock
 * @property {(localTime: number) => void} onConfirm
 * @property {() => void} onCancel
 */

/** The system date or time picker. It is open while it is mounted. */
export const DateTimePicker = Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker });
