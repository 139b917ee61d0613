import type { SharedValue } from 'react-native-reanimated';
import type { FigureName } from '../../i18n/result';
import type { IntakeDraft } from '../../records/types';

export interface ChartPartProps {
  intake: IntakeDraft;
  /** Runs from 0 to 1 when the chart opens. */
  progress: SharedValue<number>;
  onExplain(name: FigureName): void;
}
