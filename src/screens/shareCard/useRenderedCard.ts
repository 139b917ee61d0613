import { useEffect, useState } from 'react';
import { renderCard, type RenderedCard } from '../../export/card/renderCard';
import type { Accidentals } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';

type CardState = RenderedCard | 'drawing' | 'failed';

export function useRenderedCard(intake: IntakeDraft, accidentals: Accidentals) {
  const [card, setCard] = useState<CardState>('drawing');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const updateCard = (state: CardState) => isCurrent && setCard(state);
    setCard('drawing');
    renderCard({ intake, accidentals }).then(updateCard, () => updateCard('failed'));
    return () => {
      isCurrent = false;
    };
  }, [intake, accidentals, attemptCount]);

  return { card, retry: () => setAttemptCount(count => count + 1) };
}
