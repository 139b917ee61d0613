import { Fill, Group, LinearGradient } from '@shopify/react-native-skia';
import { LogoDrawing } from '../../charts/Logo';
import { commonText } from '../../i18n/common';
import { formatLongDate } from '../../i18n/format';
import { backdropGradient, spacing } from '../../theme';
import { CARD_MARGIN, CARD_SIZE, CONTENT_WIDTH, Translation, type CardContext } from './cardLayout';
import { drawFigurePanels } from './figurePanels';
import { drawRangePanel } from './rangePanel';
import { TextDrawing } from './typesetter';

const HEADER_Y = 26;
const LOGO_SIZE = 38;
const RANGE_FRAME = { x: CARD_MARGIN, y: 78, width: CONTENT_WIDTH, height: 255 };
const NOTICE_BASELINE_Y = 654;

function drawHeader({ intake, typeset }: CardContext) {
  return (
    <Translation x={CARD_MARGIN} y={HEADER_Y}>
      <LogoDrawing size={LOGO_SIZE} />
      <TextDrawing
        line={typeset({ text: commonText.appName, variant: 'figure' })}
        x={LOGO_SIZE + 11}
        baselineY={27}
      />
      <TextDrawing
        line={typeset({ text: formatLongDate(intake.createdAt), variant: 'bodyStrong' })}
        x={CONTENT_WIDTH}
        baselineY={25}
        align="right"
      />
    </Translation>
  );
}

/**
 * The whole card, scaled by `scale`. Its parts are functions, not components, because Skia's
 * renderer only logs an error that a component throws and then draws nothing.
 */
export function drawCard(context: CardContext, scale: number) {
  const notice = context.typeset({
    text: commonText.practiceNotice,
    variant: 'detail',
    fontSize: 12,
    color: 'textSecondary',
  });
  return (
    <Group transform={[{ scale }]}>
      <Fill>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: CARD_SIZE.height }}
          {...backdropGradient}
        />
      </Fill>
      {drawHeader(context)}
      {drawRangePanel(context, RANGE_FRAME)}
      {drawFigurePanels(context, RANGE_FRAME.y + RANGE_FRAME.height + spacing.gap)}
      <TextDrawing
        line={notice}
        x={CARD_SIZE.width / 2}
        baselineY={NOTICE_BASELINE_Y}
        align="center"
      />
    </Group>
  );
}
