// Runs the adapter on the library's own JavaScript. Only the native dialogs and the native view are absent.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from '../../src/platform/DateTimePicker';
import { pressButton } from '../support/renderApp';
import { openNewSessionForm } from '../support/sessionForm';

const mockDialogModule = { open: jest.fn(), dismiss: jest.fn() };

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialogModule = { open: (options) => mockDialogModule.open(options), dismiss: () => mockDialogModule.dismiss() };
  const getModule = (name, method) => (/^RNC.*(Date|Time)Picker$/.test(name) ? dialogModule : registry[method](name));
  return { get: (name) => getModule(name, 'get'), getEnforcing: (name) => getModule(name, 'getEnforcing') };
});

const LOCAL_TIME = Date.parse('2027-01-10T21:40Z');
const PICKED_TIME = Date.parse('2027-01-02T21:40Z');

const getIosPicker = () => screen.UNSAFE_getByType('RNDateTimePicker');

/** For each platform, functions that open the date picker and answer it as the native side does. */
const DRIVERS = {
  ios: {
    async pickDate(timestamp) {
      await pressButton('Date, Today');
      const { date, timeZoneName } = getIosPicker().props;
      fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp } });
      await pressButton('Done');
      return { value: date, timeZoneName };
    },
    async cancelDate() {
      await pressButton('Date, Today');
      fireEvent(getIosPicker(), 'change', { nativeEvent: { timestamp: PICKED_TIME } });
      await pressButton('Close');
    },
  },
  android: {
    async pickDate(timestamp) {
      mockDialogModule.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
      await pressButton('Date, Today');
      return mockDialogModule.open.mock.lastCall[0];
    },
    async cancelDate() {
      mockDialogModule.open.mockResolvedValueOnce({ action: 'dismissedAction' });
      await pressButton('Date, Today');
    },
  },
};
const driver = DRIVERS[Platform.OS];

beforeEach(() =>
  openNewSessionForm({
    seed({ adapters }) {
      adapters.DateTimePicker = DateTimePicker;
      adapters.clock.setTimeZone('America/Denver');
      adapters.clock.setTime('2027-01-10T21:40-07:00');
    },
  }),
);

test('the native picker receives the local time, in the time zone UTC', async () => {
  expect(await driver.pickDate(PICKED_TIME)).toMatchObject({ value: LOCAL_TIME, timeZoneName: 'UTC' });
});

test('a picked date reaches the form and keeps the time', async () => {
  await driver.pickDate(PICKED_TIME);

  expect(await screen.findByRole('button', { name: 'Date, Sat, Jan 2, 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Time, 9:40 PM' })).toBeOnTheScreen();
});

test('a cancelled picker changes nothing, and opens again', async () => {
  await driver.cancelDate();

  expect(await driver.pickDate(PICKED_TIME)).toMatchObject({ value: LOCAL_TIME });
});
