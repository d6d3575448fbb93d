import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import FlaskRound from 'lucide-react-native/icons/flask-round';
import Leaf from 'lucide-react-native/icons/leaf';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TYPOGRAPHY } from '../theme/typography';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Formulas', icon: FlaskRound },
  { name: 'materials', title: 'Materials', icon: Leaf },
  { name: 'toolkit', title: 'Toolkit', icon: Calculator },
  { name: 'settings', title: 'Settings', icon: Settings2 },
];

export function TabNavigator(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.captionMedium,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'text' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
