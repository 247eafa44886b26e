import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../src/components/Icon';
import { useDialog } from '../src/components/DialogProvider';
import { useServices } from '../src/context/ServicesContext';
import { BILLING_MENU_OPTIONS } from './fakes/billingMenuOptions';
import { setPremium } from './fakes/fakeBilling';
import { loadSampleNotebook } from './sampleNotebook';

const MENU_OPTIONS = [
  { label: 'Load the sample notebook', icon: 'albums-outline', value: (services) => loadSampleNotebook(services) },
  ...BILLING_MENU_OPTIONS,
  { label: 'Go offline', icon: 'airplane-outline', value: ({ adapters }) => adapters.network.setOnline(false) },
  { label: 'Go online', icon: 'wifi-outline', value: ({ adapters }) => adapters.network.setOnline(true) },
  {
    label: 'Deny photo access',
    icon: 'eye-off-outline',
    value: ({ adapters }) => adapters.photoPicker.setDenied(true),
  },
  { label: 'Allow photo access', icon: 'eye-outline', value: ({ adapters }) => adapters.photoPicker.setDenied(false) },
];

/** A handle at the left edge that scripts the fakes. It also gives Playwright the same access, as `retieDev`. */
export function DevMenu() {
  const services = useServices();
  const navigation = useNavigation();
  const { showMenu } = useDialog();

  useEffect(() => {
    globalThis.retieDev = {
      services,
      navigation,
      setPremium: (isPremium) => setPremium(services, isPremium),
      loadSampleNotebook: (options) => loadSampleNotebook(services, options),
    };
  }, [services, navigation]);

  async function openMenu() {
    const runOption = await showMenu({ title: 'Developer menu', options: MENU_OPTIONS });
    await runOption?.(services);
  }

  return (
    <Pressable
      role="button"
      aria-label="Developer menu"
      testID="dev-menu"
      hitSlop={12}
      style={styles.handle}
      onPress={openMenu}
    >
      <Icon name="construct" size={12} color="textSecondary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '50%',
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
