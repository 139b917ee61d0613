import { useState } from 'react';
import { useRevealProgress } from '../../charts/useRevealProgress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { explanationText, resultText, type FigureName } from '../../i18n/result';
import { STANDARD_A4_HZ } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';
import { FigureCards } from './FigureCards';
import { RangeCard } from './RangeCard';

/** Every figure of an intake. Pressing one explains it. */
export function IntakeChart({ intake }: { intake: IntakeDraft }) {
  const progress = useRevealProgress();
  const [figureName, setFigureName] = useState<FigureName>('range');
  const [isExplaining, setIsExplaining] = useState(false);
  const closeExplanation = () => setIsExplaining(false);

  function explainFigure(name: FigureName) {
    setFigureName(name);
    setIsExplaining(true);
  }

  return (
    <>
      <RangeCard intake={intake} progress={progress} onExplain={explainFigure} />
      <FigureCards intake={intake} progress={progress} onExplain={explainFigure} />
      <AppText variant="detail" color="textSecondary" align="center">
        {intake.a4Hz === STANDARD_A4_HZ
          ? resultText.explainHint
          : `${resultText.reference(intake.a4Hz)} · ${resultText.explainHint}`}
      </AppText>
      <Dialog
        isVisible={isExplaining}
        {...explanationText[figureName]}
        onClose={closeExplanation}
        actions={<Button label={resultText.gotIt} onPress={closeExplanation} />}
      />
    </>
  );
}
