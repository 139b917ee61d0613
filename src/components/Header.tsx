import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../i18n/common';
import { useGoBack } from '../navigation/useGoBack';
import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

const LEADING_BUTTONS = {
  menu: { icon: 'menu', label: commonText.openMenu },
  back: { icon: 'chevron-left', label: commonText.back },
  cancel: { icon: 'x', label: commonText.cancel },
} as const;

export interface HeaderProps {
  title: string;
  /** `menu` opens the drawer and aligns the title left. The others go back and centre it. */
  leading: keyof typeof LEADING_BUTTONS;
  /** An IconButton, a compact text Button or a short label. */
  trailing?: ReactNode;
}

export function Header({ title, leading, trailing }: HeaderProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  const isMenu = leading === 'menu';

  return (
    <View style={styles.capsule}>
      <View style={!isMenu && styles.side}>
        <IconButton {...LEADING_BUTTONS[leading]} onPress={isMenu ? openDrawer : goBack} />
      </View>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing, isMenu && styles.menuTrailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.chip,
    borderRadius: radii.capsule,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1, fontSize: 19, lineHeight: 24 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  trailing: { alignItems: 'flex-end' },
  menuTrailing: { flexBasis: 'auto' },
});
