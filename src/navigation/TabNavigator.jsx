import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { PatternsScreen } from '../screens/patterns/PatternsScreen';
import { RigsScreen } from '../screens/rigs/RigsScreen';
import { SessionsScreen } from '../screens/sessions/SessionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'Rigs', component: RigsScreen, icon: 'fish' },
  { name: 'Sessions', component: SessionsScreen, icon: 'calendar' },
  { name: 'Patterns', component: PatternsScreen, icon: 'stats-chart' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

/** The four bottom tabs. */
export function TabNavigator() {
  const { colors, typography } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, which would clip a larger label. This is already the default on iOS.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { fontFamily: typography.label.fontFamily, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'primary' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
