import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { compareText } from '../../i18n/compare';
import { useIntakes, useSettings } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';
import { convertComparison, findComparedIntakes, type Comparison } from './comparison';
import { ComparisonTable } from './ComparisonTable';
import { RangeComparisonCard } from './RangeComparisonCard';

function ComparisonView({ earlier, later }: Comparison) {
  const { a4Hz } = useSettings();
  const converted = convertComparison({ earlier, later }, a4Hz);
  return (
    <>
      <RangeComparisonCard {...converted} />
      {(earlier.a4Hz !== a4Hz || later.a4Hz !== a4Hz) && (
        <Notice
          icon="info"
          tone="accent"
          title={compareText.convertedTitle(a4Hz)}
          message={compareText.convertedMessage(earlier.a4Hz, later.a4Hz)}
        />
      )}
      <ComparisonTable {...converted} />
      <AppText variant="detail" color="textSecondary" align="center">
        {compareText.variationNote}
      </AppText>
    </>
  );
}

export function CompareScreen({ route }: RootScreenProps<'Compare'>) {
  const comparison = findComparedIntakes(useIntakes(), route.params.intakeIds);
  const goBack = useGoBack();
  return (
    <Screen title={compareText.title} leading="back">
      {comparison ? (
        <ComparisonView {...comparison} />
      ) : (
        <EmptyState
          motif="brokenTrace"
          title={compareText.missingTitle}
          message={compareText.missingMessage}
        >
          <Button label={compareText.backToHistory} onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
