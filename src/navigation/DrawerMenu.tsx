import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../charts/Logo';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Row, RowFill } from '../components/Row';
import { Touchable } from '../components/Touchable';
import { commonText } from '../i18n/common';
import { colors, radii, sizes, spacing } from '../theme';
import type { DrawerParams } from './routes';

const ITEMS: { route: keyof DrawerParams; icon: IconName }[] = [
  { route: 'Home', icon: 'house' },
  { route: 'History', icon: 'chart-line' },
  { route: 'Songs', icon: 'music' },
  { route: 'Settings', icon: 'settings' },
  { route: 'Account', icon: 'circle-user-round' },
];

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const currentRoute = state.routeNames[state.index];

  function openRoute(route: keyof DrawerParams) {
    navigation.navigate(route);
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.card, paddingBottom: insets.bottom + spacing.card },
      ]}
    >
      <Row gap={spacing.gap} style={styles.brand}>
        <Logo size={46} />
        <RowFill>
          <AppText variant="figure">{commonText.appName}</AppText>
          <AppText variant="detail" color="textSecondary">
            {commonText.appSubtitle}
          </AppText>
        </RowFill>
      </Row>
      {ITEMS.map(({ route, icon }) => {
        const isSelected = route === currentRoute;
        return (
          <Touchable
            key={route}
            label={commonText.drawer[route]}
            accessibilityState={{ selected: isSelected }}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => openRoute(route)}
            style={[styles.item, isSelected && styles.selectedItem]}
          >
            <Icon name={icon} color={isSelected ? 'accent' : 'textSecondary'} />
            <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
              {commonText.drawer[route]}
            </AppText>
          </Touchable>
        );
      })}
      <View style={styles.spacer} />
      <Row style={styles.note}>
        <Icon name="shield-check" size={sizes.smallIcon} color="textSecondary" />
        <RowFill>
          <AppText variant="detail" color="textSecondary">
            {commonText.drawerNote}
          </AppText>
        </RowFill>
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.tight, paddingHorizontal: spacing.gap },
  brand: { paddingHorizontal: spacing.chip, marginBottom: spacing.screen },
  item: {
    minHeight: sizes.drawerItem,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    borderRadius: radii.capsule,
  },
  selectedItem: { backgroundColor: colors.accentFill },
  spacer: { flexGrow: 1, minHeight: spacing.screen },
  note: { paddingHorizontal: spacing.chip },
});
