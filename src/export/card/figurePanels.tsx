import type { ReactNode } from 'react';
import {
  GaugeDrawing,
  getGaugeFill,
  TimbreDrawing,
  VibratoDrawing,
} from '../../charts/figureDrawings';
import {
  describeAccuracy,
  describeStability,
  describeTimbre,
  describeVibrato,
  type FigureText,
} from '../../i18n/figures';
import { MISSING_FIGURE } from '../../i18n/format';
import { spacing } from '../../theme';
import {
  CARD_MARGIN,
  CONTENT_WIDTH,
  PANEL_PADDING,
  PanelDrawing,
  Translation,
  type CardContext,
  type Frame,
} from './cardLayout';
import { TextDrawing, type Typeset } from './typesetter';

const PANEL_WIDTH = (CONTENT_WIDTH - spacing.gap) / 2;
const GAUGE_PANEL_HEIGHT = 140;
const STRIP_PANEL_HEIGHT = 126;
const GAUGE_WIDTH = 120;
const STRIP_SIZE = { width: PANEL_WIDTH - 2 * PANEL_PADDING, height: 18 };

function typesetFigure(typeset: Typeset, { title, value, caption }: FigureText, fontSize: number) {
  const valueColor = value === MISSING_FIGURE ? 'textSecondary' : 'text';
  return {
    title: typeset({ text: title, variant: 'overline', color: 'textSecondary' }),
    value: typeset({ text: value, variant: 'figure', color: valueColor, fontSize }),
    caption: typeset({ text: caption, variant: 'detail', color: 'textSecondary' }),
  };
}

function drawGaugePanel(
  typeset: Typeset,
  frame: Frame,
  text: FigureText,
  deviationCents: number | null,
) {
  const lines = typesetFigure(typeset, text, 27);
  const position = { x: PANEL_WIDTH / 2, align: 'center' } as const;
  return (
    <PanelDrawing frame={frame}>
      <TextDrawing {...position} line={lines.title} baselineY={26} />
      <Translation x={(PANEL_WIDTH - GAUGE_WIDTH) / 2} y={37}>
        <GaugeDrawing
          width={GAUGE_WIDTH}
          fill={deviationCents === null ? null : getGaugeFill(deviationCents)}
        />
      </Translation>
      <TextDrawing {...position} line={lines.value} baselineY={98} />
      <TextDrawing {...position} line={lines.caption} baselineY={123} />
    </PanelDrawing>
  );
}

function drawStripPanel(typeset: Typeset, frame: Frame, text: FigureText, strip: ReactNode) {
  const lines = typesetFigure(typeset, text, 23);
  return (
    <PanelDrawing frame={frame}>
      <TextDrawing line={lines.title} x={PANEL_PADDING} baselineY={28} />
      <TextDrawing line={lines.value} x={PANEL_PADDING} baselineY={56} />
      <Translation x={PANEL_PADDING} y={68}>
        {strip}
      </Translation>
      <TextDrawing line={lines.caption} x={PANEL_PADDING} baselineY={107} />
    </PanelDrawing>
  );
}

function getRowFrames(y: number, height: number): Frame[] {
  const columnXs = [CARD_MARGIN, CARD_MARGIN + PANEL_WIDTH + spacing.gap];
  return columnXs.map(x => ({ x, y, width: PANEL_WIDTH, height }));
}

/** Accuracy, stability, timbre and vibrato in two rows that start at `y`. */
export function drawFigurePanels({ intake, accidentals, typeset }: CardContext, y: number) {
  const [accuracy, stability] = getRowFrames(y, GAUGE_PANEL_HEIGHT);
  const [timbre, vibrato] = getRowFrames(y + GAUGE_PANEL_HEIGHT + spacing.gap, STRIP_PANEL_HEIGHT);
  const accuracyText = describeAccuracy(intake, accidentals);
  return (
    <>
      {drawGaugePanel(typeset, accuracy, accuracyText, intake.accuracyCents)}
      {drawGaugePanel(typeset, stability, describeStability(intake), intake.stabilityCents)}
      {drawStripPanel(
        typeset,
        timbre,
        describeTimbre(intake),
        <TimbreDrawing {...STRIP_SIZE} centroidHz={intake.centroidHz} />,
      )}
      {drawStripPanel(
        typeset,
        vibrato,
        describeVibrato(intake),
        <VibratoDrawing
          {...STRIP_SIZE}
          rateHz={intake.vibratoRateHz}
          extentCents={intake.vibratoExtentCents}
        />,
      )}
    </>
  );
}
