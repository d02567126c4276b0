import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './components/Icon';
import { LINKING } from './lib/links';
import type { RootRoutes, TabRoutes } from './lib/routes';
import { FONTS, useColors, useScheme } from './lib/theme';
import { CompareScreen } from './modules/compare/CompareScreen';
import { OnboardingScreen } from './modules/onboarding/OnboardingScreen';
import { PolicyScreen } from './modules/policy/PolicyScreen';
import { ProductScreen } from './modules/product/ProductScreen';
import { QuestionsScreen } from './modules/questions/QuestionsScreen';
import { ReminderFormScreen } from './modules/reminders/ReminderFormScreen';
import { RemindersScreen } from './modules/reminders/RemindersScreen';
import { useReminderTaps } from './modules/reminders/useReminderTaps';
import { ResultsScreen } from './modules/results/ResultsScreen';
import { SavedScreen } from './modules/saved/SavedScreen';
import { SearchScreen } from './modules/search/SearchScreen';
import { DataSourcesScreen } from './modules/settings/DataSourcesScreen';
import { PrivacyScreen } from './modules/settings/PrivacyScreen';
import { ProfileScreen } from './modules/settings/ProfileScreen';
import { SettingsScreen } from './modules/settings/SettingsScreen';
import { useStorageFailureToast } from './modules/settings/useStorageFailureToast';
import { WizardScreen } from './modules/wizard/WizardScreen';
import { usePreferences } from './services/preferences';

const Stack = createNativeStackNavigator<RootRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/** iOS 26 swipes back from anywhere, which conflicts with a slider or a zoomed page. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Search: 'search',
  Saved: 'bookmark',
  Reminders: 'bell',
  Settings: 'settings',
};

function Tabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useReminderTaps();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={24} color={focused ? 'accent' : 'muted'} />
        ),
        // The default label on iOS is English: "검색, tab, 1 of 4".
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // Like the system's own tab bars, this one keeps its size when text is enlarged.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2, elevation: 0 },
      })}
    >
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function useNavigationTheme(): Theme {
  const { accent, background, ink, line, danger } = useColors();
  return {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: accent,
      background,
      card: background,
      text: ink,
      border: line,
      notification: danger,
    },
  };
}

export function Navigation({ onReady }: { onReady: () => void }): ReactElement {
  const { t } = useTranslation();
  const { onboarded } = usePreferences();
  const theme = useNavigationTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  useStorageFailureToast();

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Wizard" component={WizardScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Product" component={ProductScreen} />
            <Stack.Screen name="Policy" component={PolicyScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name="Questions" component={QuestionsScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="DataSources" component={DataSourcesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
