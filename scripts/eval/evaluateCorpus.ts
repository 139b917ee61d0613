import type { Check } from './checks';
import type { Clip } from './corpus';
import { checkNoises } from './noiseChecks';
import { checkPhrases } from './phraseChecks';
import { checkAssembledTakes } from './rangeChecks';
import { checkVowels } from './vowelChecks';

export function evaluateCorpus(clips: Clip[]): Check[] {
  const selectClips = (...kinds: Clip['kind'][]) => clips.filter(clip => kinds.includes(clip.kind));
  const phrases = selectClips('phrase');
  const vowels = selectClips('vowel');
  return [
    ...checkPhrases(phrases),
    ...checkAssembledTakes(selectClips('scale', 'glide'), vowels, phrases),
    ...checkVowels(vowels),
    ...checkNoises(selectClips('noise')),
  ];
}
