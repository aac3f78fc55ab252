import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { useReminders } from '../hooks/reminders/useReminders';
import { t } from '../locales/i18n';
import { MedalsScreen } from '../screens/MedalsScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { sizes, typography, useTheme } from '../styles/theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const ICONS_BY_TAB: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Today: { active: 'sunny', inactive: 'sunny-outline' },
  Plan: { active: 'map', inactive: 'map-outline' },
  Medals: { active: 'ribbon', inactive: 'ribbon-outline' },
};

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useReminders();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { ...typography.label, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.control + 2 + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS_BY_TAB[route.name][focused ? 'active' : 'inactive']}
            size={23}
            color={focused ? 'text' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Medals" component={MedalsScreen} />
    </Tab.Navigator>
  );
}
