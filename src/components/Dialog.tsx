import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common';
import { colors, durationsMs, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for a press outside the dialog, Android's back button and the escape gesture. */
  onClose(): void;
  /** Called once the dialog is gone. A modal covers toasts, and iOS presents nothing over it. */
  onHidden?(): void;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  /** Pass false when `children` is a virtualised list, which scrolls itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** Scrolls to its end when its content grows, which is where a field's error appears. */
function DialogScrollView({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  const contentHeight = useRef(0);

  function revealGrowth(_width: number, height: number) {
    if (contentHeight.current > 0 && height > contentHeight.current) {
      scrollView.current?.scrollToEnd();
    }
    contentHeight.current = height;
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={revealGrowth}
    >
      {children}
    </ScrollView>
  );
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  onHidden,
  actions,
  isScrollable = true,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const content = (
    <>
      <AppText variant="figure" role="heading">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
    </>
  );
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationsMs.dialog}
      animationOutTiming={durationsMs.dialog}
      backdropTransitionInTiming={durationsMs.dialog}
      backdropTransitionOutTiming={durationsMs.dialog}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* The modal's own avoidKeyboard does nothing on Android, whose edge-to-edge window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            { marginTop: insets.top + spacing.chip, marginBottom: insets.bottom + spacing.chip },
          ]}
        >
          {isScrollable ? (
            <DialogScrollView>{content}</DialogScrollView>
          ) : (
            <View style={[styles.content, styles.shrinking]}>{content}</View>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'isVisible' | 'title' | 'message' | 'onClose' | 'children'
> {
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  /** Called after `onClose`, once the dialog is gone. Keep the dialog mounted until then. */
  onConfirm(): unknown;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = commonText.cancel,
  isConfirmDisabled,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const confirmedAction = useRef<(() => unknown) | null>(null);

  function confirm() {
    confirmedAction.current ??= onConfirm;
    dialogProps.onClose();
  }

  function runConfirmedAction() {
    const action = confirmedAction.current;
    confirmedAction.current = null;
    action?.();
  }

  return (
    <Dialog
      {...dialogProps}
      onHidden={runConfirmedAction}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isConfirmDisabled}
            onPress={confirm}
          />
          <Button label={cancelLabel} variant="text" onPress={dialogProps.onClose} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  keyboardArea: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.dialog,
  },
  content: { gap: spacing.gap, padding: spacing.screen, paddingBottom: spacing.chip },
  shrinking: { flexShrink: 1 },
  actions: { gap: spacing.tight, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
});
