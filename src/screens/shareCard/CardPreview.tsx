import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CARD_PIXEL_SIZE } from '../../export/card/renderCard';
import { shareCardText } from '../../i18n/shareCard';
import { colors, radii, sizes, spacing, useLayout } from '../../theme';

const ASPECT_RATIO = CARD_PIXEL_SIZE.width / CARD_PIXEL_SIZE.height;
/** Leaves room for the header and the buttons, so that the whole card is visible at once. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.7;

interface CardPreviewProps {
  /** Null while the card is being drawn. */
  uri: string | null;
  label: string;
}

export function CardPreview({ uri, label }: CardPreviewProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const width = Math.min(useLayout().contentWidth, maxHeight * ASPECT_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={uri ? label : shareCardText.drawing}
      style={[styles.frame, { width, height: width / ASPECT_RATIO }]}
    >
      {uri ? (
        <Image source={{ uri }} aria-hidden accessibilityIgnoresInvertColors style={styles.image} />
      ) : (
        <>
          <ActivityIndicator size="large" color={colors.accent} aria-hidden />
          <AppText color="textSecondary" align="center">
            {shareCardText.drawing}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  image: { width: '100%', height: '100%' },
});
