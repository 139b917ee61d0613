import { StyleSheet } from 'react-native';
import type { Step } from '../../analysis/steps';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { stepText } from '../../i18n/take';
import { colors, radii, type ColorName } from '../../theme';

const APPEARANCES = {
  done: { fill: 'accentFill', text: 'accent' },
  current: { fill: 'accent', text: 'onAccent' },
  upcoming: { fill: 'tile', text: 'textSecondary' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

function getAppearance(index: number, currentIndex: number) {
  if (index === currentIndex) {
    return APPEARANCES.current;
  }
  return index < currentIndex ? APPEARANCES.done : APPEARANCES.upcoming;
}

/** Hidden from screen readers, since the header and the headline say the same. */
export function StepPills({ steps, currentStep }: { steps: readonly Step[]; currentStep: Step }) {
  const currentIndex = steps.indexOf(currentStep);
  return (
    <Row gap={6} aria-hidden>
      {steps.map((step, index) => {
        const { fill, text } = getAppearance(index, currentIndex);
        return (
          <Row key={step} gap={2} style={[styles.pill, { backgroundColor: colors[fill] }]}>
            {index < currentIndex && <Icon name="check" size={12} />}
            <AppText variant="axis" color={text} maxFontSizeMultiplier={1.1} style={styles.name}>
              {stepText[step].shortName}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, height: 34, justifyContent: 'center', borderRadius: radii.small },
  name: { fontSize: 12, lineHeight: 16 },
});
