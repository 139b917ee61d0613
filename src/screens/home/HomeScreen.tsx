import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { commonText } from '../../i18n/common';
import { homeText } from '../../i18n/home';
import { useRecordsState } from '../../model/hooks';
import { useStartIntake } from '../../navigation/useStartIntake';
import { LatestIntakeCard } from './LatestIntakeCard';
import { ProgressCard } from './ProgressCard';
import { SongsCard } from './SongsCard';

function StartAction({ label }: { label: string }) {
  const startIntake = useStartIntake();
  return (
    <>
      <Button label={label} icon="mic" onPress={startIntake} />
      <AppText variant="detail" color="textSecondary" align="center">
        {homeText.startHint}
      </AppText>
    </>
  );
}

function Welcome() {
  return (
    <>
      <EmptyState motif="trace" title={homeText.emptyTitle} message={homeText.emptyMessage}>
        <StartAction label={homeText.start} />
      </EmptyState>
      <Card>
        {homeText.benefits.map(benefit => (
          <IconRow key={benefit.title} {...benefit} />
        ))}
      </Card>
    </>
  );
}

export function HomeScreen() {
  const latestIntake = useRecordsState(state => state.intakes.at(0));
  const damagedCount = useRecordsState(state => state.damagedCount);
  return (
    <Screen title={commonText.appName} leading="menu">
      {latestIntake ? (
        <>
          <LatestIntakeCard intake={latestIntake}>
            <StartAction label={commonText.startIntake} />
          </LatestIntakeCard>
          <ProgressCard />
          <SongsCard />
        </>
      ) : (
        <Welcome />
      )}
      {damagedCount > 0 && (
        <Notice
          icon="triangle-alert"
          tone="warning"
          title={homeText.damagedTitle(damagedCount)}
          message={homeText.damagedMessage}
        />
      )}
    </Screen>
  );
}
