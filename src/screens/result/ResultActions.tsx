import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { commonText } from '../../i18n/common';
import { resultText } from '../../i18n/result';
import type { IntakeDraft } from '../../records/types';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing, useLayout } from '../../theme';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

function Action({ icon, label, onPress, isDisabled }: ActionProps) {
  const { isLargeText } = useLayout();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.action,
        isLargeText ? styles.listedAction : styles.columnAction,
        isDisabled && styles.legible,
      ]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'textSecondary' : 'accent'} />
      <AppText variant="label" color={isDisabled ? 'textSecondary' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function ResultActions({ intake, hasAudio }: { intake: IntakeDraft; hasAudio: boolean }) {
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Action
        icon="image"
        label={resultText.shareCard}
        onPress={() => navigation.navigate('ShareCard', { intake })}
      />
      <Action
        icon={hasAudio ? 'file-headphone' : 'volume-off'}
        label={hasAudio ? resultText.exportClips : resultText.audioNotKept}
        isDisabled={!hasAudio}
        onPress={() => navigation.navigate('Export')}
      />
      <Action
        icon="music"
        label={resultText.findSongs}
        onPress={() => navigation.navigate('FindSongs', { intake })}
      />
    </Card>
  );
}

/** The header's shortcut to the share card. */
export function ShareButton({ intake }: { intake: IntakeDraft }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="share"
      label={resultText.share}
      onPress={() => navigation.navigate('ShareCard', { intake })}
    />
  );
}

export function PracticeNotice() {
  return (
    <AppText
      variant="detail"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.notice}
    >
      {commonText.practiceNotice.replace('. ', '.\n')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.chip },
  row: { flexDirection: 'row' },
  action: { minHeight: sizes.touchTarget, alignItems: 'center', paddingVertical: spacing.chip },
  // The label of the disabled action is information, so it keeps its contrast.
  legible: { opacity: 1 },
  columnAction: { flex: 1, gap: 6 },
  listedAction: { flexDirection: 'row', gap: spacing.gap, paddingHorizontal: spacing.gap },
  notice: { fontSize: 12, lineHeight: 16 },
});
