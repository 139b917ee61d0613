import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, useLayout } from '../theme';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Stays at the bottom, above the keyboard, while the content scrolls. */
  footer?: ReactNode;
  /** Draws a line above the footer, for content that always scrolls under it. */
  hasFooterDivider?: boolean;
  /** Pass false when `children` is a virtualised list, and give it `useScreenContentStyle()`. */
  isScrollable?: boolean;
  testID?: string;
  children: ReactNode;
}

function useColumnStyle(): ViewStyle {
  return { width: useLayout().contentWidth, alignSelf: 'center' };
}

/** The `contentContainerStyle` of a screen's scroll view: the centred column and its gaps. */
export function useScreenContentStyle(hasFooter = false): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    ...useColumnStyle(),
    flexGrow: 1,
    gap: spacing.gap,
    paddingTop: spacing.chip,
    paddingBottom: hasFooter ? spacing.gap : insets.bottom + spacing.screen,
  };
}

export function Screen({
  footer,
  hasFooterDivider = false,
  isScrollable = true,
  testID,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const contentStyle = useScreenContentStyle(!!footer);
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} style={styles.screen}>
      <View style={[columnStyle, styles.header, { marginTop: insets.top + spacing.chip }]}>
        <Header {...headerProps} />
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            hasFooterDivider && styles.dividedFooter,
            { paddingBottom: Math.max(insets.bottom, spacing.gap) },
          ]}
        >
          <View style={[columnStyle, styles.footerColumn]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { marginBottom: spacing.gap - spacing.chip },
  footer: { paddingTop: spacing.chip },
  dividedFooter: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
  footerColumn: { gap: spacing.tight },
});
