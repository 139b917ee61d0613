import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row, RowFill } from '../../components/Row';
import type { Clip } from '../../export/clips';
import { clipProblemText, clipSlotText, exportText } from '../../i18n/export';
import { spacing, useLayout } from '../../theme';
import { STEP_ICONS } from '../intake/stepIcons';

/** A file name has no space to wrap at, and must stay on one line. */
const FILE_NAME_MAX_FONT_SCALE = 1.5;

function ClipRow({ clip: { slot, step, fileName, invalidReason } }: { clip: Clip }) {
  const { isLargeText } = useLayout();
  return (
    <Row gap={spacing.gap} accessible>
      {!isLargeText && (
        <IconTile name={STEP_ICONS[step]} tone={invalidReason ? 'warning' : 'accent'} />
      )}
      <RowFill>
        <AppText variant="bodyStrong">{clipSlotText[slot].name}</AppText>
        <AppText
          variant="detail"
          color="textSecondary"
          maxFontSizeMultiplier={FILE_NAME_MAX_FONT_SCALE}
        >
          {fileName}
        </AppText>
        {invalidReason && (
          <AppText variant="detail" color="warning">
            {exportText.invalidClip(clipProblemText[invalidReason])}
          </AppText>
        )}
      </RowFill>
    </Row>
  );
}

/** Maps each file to its slot in the companion app. */
export function ClipSlotsCard({ clips }: { clips: Clip[] }) {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {exportText.destinationTitle}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {exportText.destination}
        </AppText>
      </View>
      {clips.map(clip => (
        <ClipRow key={clip.slot} clip={clip} />
      ))}
      <Divider />
      <AppText variant="detail" color="textSecondary">
        {exportText.transfer}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight },
});
