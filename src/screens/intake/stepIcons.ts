import type { Step } from '../../analysis/steps';
import type { IconName } from '../../components/Icon';

export const STEP_ICONS: Record<Step, IconName> = {
  silence: 'volume-x',
  vowel: 'minus',
  glideUp: 'trending-up',
  glideDown: 'trending-down',
  phrase: 'music',
};
