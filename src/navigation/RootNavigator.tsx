import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Backdrop } from '../components/Backdrop';
import { commonText } from '../i18n/common';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { IntakeScreen } from '../screens/intake/IntakeScreen';
import { PermissionScreen } from '../screens/permission/PermissionScreen';
import { ReadyScreen } from '../screens/ready/ReadyScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { SavedResultScreen } from '../screens/result/SavedResultScreen';
import { ShareCardScreen } from '../screens/shareCard/ShareCardScreen';
import { SongFormScreen } from '../screens/songForm/SongFormScreen';
import { FindSongsScreen } from '../screens/songs/SongsScreen';
import { colors } from '../theme';
import { DrawerNavigator } from './DrawerNavigator';
import type { RootParams } from './routes';
import { TransitionGuard } from './TransitionGuard';

const Stack = createNativeStackNavigator<RootParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

/** Each stack screen has its own backdrop, so that none shows through another as it slides in. */
function renderScreenLayout({ children }: { children: ReactNode }) {
  return (
    <Backdrop>
      {children}
      <TransitionGuard />
    </Backdrop>
  );
}

export function RootNavigator() {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ formatter: () => commonText.appName }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Drawer" component={DrawerNavigator} />
        <Stack.Screen name="Permission" component={PermissionScreen} />
        <Stack.Screen name="Ready" component={ReadyScreen} />
        {/* The hand that holds the phone must not cancel a take with a swipe. */}
        <Stack.Screen
          name="Intake"
          component={IntakeScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="FindSongs" component={FindSongsScreen} />
        <Stack.Screen name="SongForm" component={SongFormScreen} />
        <Stack.Screen name="ShareCard" component={ShareCardScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
