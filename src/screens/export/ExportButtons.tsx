import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import type { ExportMethod } from '../../export/exportFiles';
import { spacing, useLayout } from '../../theme';

interface ExportChoice {
  method: ExportMethod;
  label: string;
  icon: IconName;
}

interface ExportButtonsProps {
  primary: ExportChoice;
  secondary: ExportChoice;
  runningMethod: ExportMethod | null;
  isDisabled?: boolean;
  onExport(method: ExportMethod): Promise<void>;
}

/** The two ways to export. They share one line in a short window, to leave room for the content. */
export function ExportButtons({
  primary,
  secondary,
  runningMethod,
  isDisabled = false,
  onExport,
}: ExportButtonsProps) {
  const { isShort, isLargeText } = useLayout();
  const isInline = isShort && !isLargeText;
  const getButtonProps = ({ method, label, icon }: ExportChoice) => ({
    label,
    icon,
    isDisabled: isDisabled || (runningMethod !== null && runningMethod !== method),
    onPress: () => onExport(method),
  });
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <Button {...getButtonProps(primary)} style={isInline && styles.inlinePrimary} />
      <Button
        {...getButtonProps(secondary)}
        variant="text"
        style={isInline && styles.inlineSecondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.tight },
  inline: { flexDirection: 'row-reverse', gap: spacing.chip },
  inlinePrimary: { flex: 1 },
  inlineSecondary: { paddingHorizontal: spacing.chip },
});
