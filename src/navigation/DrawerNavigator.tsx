import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { AccountScreen } from '../screens/account/AccountScreen';
import { useSessionExpiryToast } from '../screens/account/useSessionExpiryToast';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SongsScreen } from '../screens/songs/SongsScreen';
import { colors } from '../theme';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerParams } from './routes';

const Drawer = createDrawerNavigator<DrawerParams>();

function renderMenu(props: DrawerContentComponentProps) {
  return <DrawerMenu {...props} />;
}

export function DrawerNavigator() {
  useSessionExpiryToast();
  return (
    <Drawer.Navigator
      drawerContent={renderMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        sceneStyle: styles.scene,
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Songs" component={SongsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
      <Drawer.Screen name="Account" component={AccountScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280, backgroundColor: colors.dialog },
  scene: { backgroundColor: colors.transparent },
});
