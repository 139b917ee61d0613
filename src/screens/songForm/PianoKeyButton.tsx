import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PianoKey } from '../../charts/keyboardGeometry';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { describeNote } from '../../i18n/format';
import { formatNote, type Accidentals } from '../../music/notes';
import { colors, keyColors, sizes, spacing } from '../../theme';

/** `end` is the melody's lowest or highest note, and `inside` a note between them. */
export type PianoKeyState = 'outside' | 'inside' | 'end';

interface PianoKeyButtonProps {
  pianoKey: PianoKey;
  state: PianoKeyState;
  /** Whether the key is the value of the field that a press sets. */
  isSelected: boolean;
  accidentals: Accidentals;
  onPress(midi: number): void;
}

const WHITE_KEY_FILLS = {
  outside: colors.text,
  inside: keyColors.range.whiteKey,
  end: colors.accent,
};
const BLACK_KEY_FILLS = {
  outside: keyColors.idle.blackKey,
  inside: keyColors.accent.blackKey,
  end: colors.accent,
};

export const PianoKeyButton = memo(function PianoKeyButtonContent({
  pianoKey,
  state,
  isSelected,
  accidentals,
  onPress,
}: PianoKeyButtonProps) {
  const { midi, isBlack, x, width, height } = pianoKey;
  // A black key is drawn narrower than the area that accepts its touches.
  const touchWidth = Math.max(width, sizes.touchTarget);
  const backgroundColor = (isBlack ? BLACK_KEY_FILLS : WHITE_KEY_FILLS)[state];
  return (
    <Touchable
      label={describeNote(midi, accidentals)}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress(midi)}
      style={[
        styles.touchArea,
        isBlack && styles.raised,
        { left: x - (touchWidth - width) / 2, width: touchWidth, height },
      ]}
    >
      <View style={[styles.key, isBlack && styles.blackKey, { width, height, backgroundColor }]}>
        <AppText
          variant="axis"
          color={isBlack && state !== 'end' ? 'text' : 'onAccent'}
          allowFontScaling={!isBlack}
          numberOfLines={1}
          style={!isBlack && styles.whiteLabel}
        >
          {formatNote(midi, accidentals)}
        </AppText>
      </View>
    </Touchable>
  );
});

const KEY_RADIUS = 8;

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', top: 0, alignItems: 'center' },
  raised: { zIndex: 1 },
  key: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.chip,
    borderBottomLeftRadius: KEY_RADIUS,
    borderBottomRightRadius: KEY_RADIUS,
  },
  blackKey: { borderWidth: 2, borderTopWidth: 0, borderColor: keyColors.idle.blackKey },
  whiteLabel: { fontSize: 13, lineHeight: 16 },
});
