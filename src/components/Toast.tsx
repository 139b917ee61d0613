import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing, textStyles, useLayout } from '../theme';
import { Icon } from './Icon';

const TONES = {
  success: { icon: 'circle-check', durationMs: 2500 },
  danger: { icon: 'circle-alert', durationMs: 6000 },
} as const;

export interface ToastText {
  title: string;
  message?: string;
}

function showToast(tone: keyof typeof TONES, { title, message }: ToastText) {
  showMessage({
    message: title,
    description: message,
    duration: TONES[tone].durationMs,
    icon: () => (
      <View style={styles.icon}>
        <Icon name={TONES[tone].icon} color={tone} />
      </View>
    ),
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export function showSuccessToast(text: ToastText): void {
  showToast('success', text);
}

/** `title` gives the cause and `message` the remedy. */
export function showErrorToast(text: ToastText): void {
  showToast('danger', text);
}

/** Displays the toasts. The app renders one, above the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { contentWidth } = useLayout();
  // The toast sits under the header, so that it never covers the back or menu button.
  const top = insets.top + sizes.header + spacing.gap;
  return (
    <FlashMessage
      position="top"
      floating
      statusBarHeight={top}
      style={[styles.toast, { width: contentWidth }]}
      titleStyle={styles.title}
      textStyle={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    marginLeft: 0,
    marginRight: 0,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.toast,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  icon: { marginRight: spacing.gap },
  title: { ...textStyles.bodyStrong, fontWeight: 'normal', color: colors.text, marginBottom: 0 },
  message: { ...textStyles.detail, color: colors.textSecondary },
});
