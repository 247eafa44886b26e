import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { useServices } from '../../src/context/ServicesContext';
import { TestDateTimePicker } from './TestDateTimePicker';
import { createTestDevice, openTestServices } from './testDevice';

function AppProbe({ onReady }) {
  const services = useServices();
  const navigation = useNavigation();
  useEffect(() => onReady({ services, navigation }), [onReady, services, navigation]);
  return null;
}

/**
 * Launches the whole app on real SQLite. Pass the returned device again, after `screen.unmount()`, to relaunch.
 * @param {object} [options]
 * @param {(services: object) => Promise<unknown>} [options.seed] fills the notebook first; its result is `seeded`
 */
export async function renderApp({ device = createTestDevice(), isPremium = false, isFirstLaunch = false, seed } = {}) {
  Object.assign(device.adapters, { platformName: Platform.OS, DateTimePicker: TestDateTimePicker });
  const seedServices = await openTestServices({ device, isPremium });
  if (!isFirstLaunch) await seedServices.stores.settings.setState({ hasSeenRulesNotice: true });
  const seeded = await seed?.(seedServices);

  const app = { device, seeded };
  render(
    <App adapters={device.adapters}>
      <AppProbe onReady={(values) => void Object.assign(app, values)} />
    </App>,
  );
  await waitFor(() => expect(app.navigation?.isReady()).toBe(true));
  return { ...app, openScreen: (name, parameters) => act(async () => app.navigation.navigate(name, parameters)) };
}

/** Waits for the element with this role and name, and presses it. */
export async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

/** Waits for the button with this name, and presses it. */
export const pressButton = (name) => pressByRole('button', name);

/** Opens a bottom tab, whose role differs by platform. */
export const openTab = (name) => pressByRole(Platform.OS === 'ios' ? 'button' : 'tab', name);

/** Waits for the text field with this label, and replaces its text. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
