import { useMemo, useState } from 'react';
import { useIntakes, useSettings } from '../../model/hooks';
import type { IntakeDraft } from '../../records/types';
import { getIntakeVoice, hasRange } from './intakeVoice';

/**
 * The intake that songs are fitted to. The default is `displayedIntake` if it has a range, and
 * otherwise the latest saved intake with one. A new default, such as a new intake, ends a choice.
 */
export function useIntakeChoice(displayedIntake?: IntakeDraft) {
  const savedIntakes = useIntakes();
  const { a4Hz } = useSettings();
  const [choice, setChoice] = useState<{ id: string; defaultId?: string }>();

  const intakes = useMemo(() => {
    const otherIntakes = savedIntakes.filter(({ id }) => id !== displayedIntake?.id);
    return (displayedIntake ? [displayedIntake, ...otherIntakes] : otherIntakes).filter(hasRange);
  }, [savedIntakes, displayedIntake]);

  const defaultIntake = intakes.at(0);
  const chosenId = choice?.defaultId === defaultIntake?.id ? choice?.id : undefined;
  const intake = (chosenId && intakes.find(({ id }) => id === chosenId)) || defaultIntake;
  const voice = useMemo(() => (intake ? getIntakeVoice(intake, a4Hz) : null), [intake, a4Hz]);

  return {
    /** The intakes that have a range. */
    intakes,
    intake,
    voice,
    chooseIntake: (id: string) => setChoice({ id, defaultId: defaultIntake?.id }),
  };
}
