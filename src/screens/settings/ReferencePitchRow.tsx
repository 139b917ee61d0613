import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { referencePitchText } from '../../i18n/settings';
import { useAppModel, useSettings } from '../../model/hooks';
import { MAX_A4_HZ, MIN_A4_HZ } from '../../records/inputRules';
import { colors, radii, sizes } from '../../theme';
import { ReferencePitchDialog } from './ReferencePitchDialog';
import { ControlRow } from './SettingsRows';
import { clampA4 } from './settingsRules';
import type { UpdateSettings } from './useUpdateSettings';

/** A stepper whose value opens a dialog for typing. */
export function ReferencePitchRow({ updateSettings }: { updateSettings: UpdateSettings }) {
  const { records } = useAppModel();
  const { a4Hz } = useSettings();
  const [isTyping, setIsTyping] = useState(false);

  async function stepA4(deltaHz: number) {
    const write = updateSettings(current => ({ a4Hz: clampA4(current.a4Hz + deltaHz) }));
    if (await reportFailedWrite(write)) {
      const { settings } = records.store.getState();
      AccessibilityInfo.announceForAccessibility(referencePitchText.value(settings.a4Hz));
    }
  }

  return (
    <>
      <ControlRow title={referencePitchText.title} detail={referencePitchText.detail}>
        <Row gap={0} style={styles.stepper}>
          <IconButton
            icon="minus"
            label={referencePitchText.lower}
            isDisabled={a4Hz <= MIN_A4_HZ}
            onPress={() => stepA4(-1)}
          />
          <Touchable
            label={referencePitchText.edit(a4Hz)}
            accessibilityHint={referencePitchText.editHint}
            onPress={() => setIsTyping(true)}
            style={styles.value}
          >
            <AppText variant="label" align="center" isTabular>
              {referencePitchText.value(a4Hz)}
            </AppText>
          </Touchable>
          <IconButton
            icon="plus"
            label={referencePitchText.raise}
            isDisabled={a4Hz >= MAX_A4_HZ}
            onPress={() => stepA4(1)}
          />
        </Row>
      </ControlRow>
      <ReferencePitchDialog
        isVisible={isTyping}
        a4Hz={a4Hz}
        onSubmit={typedHz => updateSettings(() => ({ a4Hz: typedHz }))}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: 2, borderRadius: radii.small + 2, backgroundColor: colors.tile },
  value: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.divider,
  },
});
