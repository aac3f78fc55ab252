import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { usePendingPhotoRecovery } from '../hooks/imports/usePendingPhotoRecovery';
import { useEntitlementSync } from '../hooks/pro/useEntitlementSync';
import { AccountContext, useAccount } from '../hooks/useAccount';
import { useApp } from '../hooks/useApp';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { GoalScreen } from '../screens/GoalScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { ProgramScreen } from '../screens/ProgramScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { SavedContentScreen } from '../screens/SavedContentScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StudyScreen } from '../screens/StudyScreen';
import { TestRunnerScreen } from '../screens/TestRunnerScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useTheme } from '../styles/theme';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const SCREEN_OPTIONS = { headerShown: false };

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack() {
  const isSetupComplete = useStore(useAccount().profile, (state) => state.isSetupComplete);
  useBackgroundSync();
  useEntitlementSync();
  usePendingPhotoRecovery();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {isSetupComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Study" component={StudyScreen} />
          <Stack.Screen name="Record" component={RecordScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Goal" component={GoalScreen} />
          <Stack.Screen name="Program" component={ProgramScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="TestRunner" component={TestRunnerScreen} />
          <Stack.Screen name="Library" component={LibraryScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SavedContent" component={SavedContentScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </>
      ) : (
        <Stack.Screen name="Setup" component={SetupScreen} />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const account = useStore(useApp().runtime, (state) => state.account);
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.border,
    },
  };
  // The key discards one user's navigation state when another signs in.
  return (
    <NavigationContainer key={account?.profile.getState().user.id} theme={navigationTheme}>
      <AccountContext value={account}>
        {account ? <SignedInStack /> : <SignedOutStack />}
      </AccountContext>
    </NavigationContainer>
  );
}
