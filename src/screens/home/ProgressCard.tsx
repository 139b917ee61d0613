import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AXIS_GUTTER } from '../../charts/AxisLabels';
import { layOutHistory } from '../../charts/historyGeometry';
import { HistoryPlot } from '../../charts/historyPlot';
import { createHistoryPoints, listFigureValues } from '../../charts/historyPoints';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { describeChart, historyText } from '../../i18n/history';
import { useIntakes, useSettings } from '../../model/hooks';
import { useLayout } from '../../theme';

const RECENT_INTAKE_COUNT = 12;
const MIN_PLOT_HEIGHT = 92;
const PLOT_ASPECT_RATIO = 4;

/** The range of the latest intakes. The whole card opens History. */
export function ProgressCard() {
  const navigation = useNavigation();
  const intakes = useIntakes();
  const { a4Hz, accidentals } = useSettings();
  const width = useLayout().cardContentWidth - AXIS_GUTTER;
  const size = { width, height: Math.max(MIN_PLOT_HEIGHT, width / PLOT_ASPECT_RATIO) };
  const points = useMemo(
    () => createHistoryPoints(intakes.slice(0, RECENT_INTAKE_COUNT), a4Hz),
    [intakes, a4Hz],
  );
  const hasTrend = listFigureValues(points, 'highestMidi').length > 1;
  const geometry = hasTrend ? layOutHistory(points, 'range', size) : null;
  const description = geometry
    ? describeChart(points, 'range', accidentals)
    : historyText.progressPending;

  return (
    <TouchableCard
      label={`${historyText.progressTitle}. ${description} ${historyText.progressLink}`}
      onPress={() => navigation.navigate('Drawer', { screen: 'History' })}
    >
      <Row isSpread isWrapping>
        <AppText variant="title">{historyText.progressTitle}</AppText>
        <AppText variant="label" color="accent">
          {historyText.title}
        </AppText>
      </Row>
      {geometry ? (
        <HistoryPlot points={points} geometry={geometry} size={size} />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      )}
    </TouchableCard>
  );
}
