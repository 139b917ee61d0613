import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getIntakeBands } from '../../charts/KeyboardDrawing';
import { KeyboardStrip } from '../../charts/KeyboardStrip';
import { AppText } from '../../components/AppText';
import { Card, Tile } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RangeHeadline } from '../../components/NoteName';
import { Row, RowFill } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { describeRange, formatDay, formatKeyName, MISSING_FIGURE } from '../../i18n/format';
import { homeText } from '../../i18n/home';
import { useNow, useSettings } from '../../model/hooks';
import { getRange, getTessitura } from '../../records/figures';
import type { Intake } from '../../records/types';
import { spacing, useLayout } from '../../theme';

function FigureTile({ value, label }: { value: string; label: string }) {
  const { isLargeText } = useLayout();
  return (
    <Tile accessible style={[styles.tile, isLargeText && styles.fullWidthTile]}>
      <AppText variant="figure">{value}</AppText>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </Tile>
  );
}

/** `children` follow the summary inside the card. */
export function LatestIntakeCard({ intake, children }: { intake: Intake; children: ReactNode }) {
  const navigation = useNavigation();
  const { accidentals } = useSettings();
  const { cardContentWidth } = useLayout();
  const heading = homeText.rangeHeading(formatDay(intake.createdAt, useNow()));
  const range = getRange(intake);
  const rangeDescription = range ? describeRange(range, accidentals) : homeText.noRange;

  return (
    <Card>
      <Touchable
        label={`${homeText.openLatest}. ${heading}: ${rangeDescription}`}
        onPress={() => navigation.navigate('SavedResult', { intakeId: intake.id })}
        style={styles.summary}
      >
        <Row>
          <RowFill>
            <AppText variant="overline" color="textSecondary">
              {heading}
            </AppText>
          </RowFill>
          <Icon name="chevron-right" size={20} />
        </Row>
        {range ? (
          <RangeHeadline range={range} />
        ) : (
          <View style={styles.missingRange}>
            <AppText variant="figure">{homeText.noRange}</AppText>
            <AppText variant="detail" color="textSecondary">
              {homeText.noRangeReason}
            </AppText>
          </View>
        )}
        <KeyboardStrip
          bands={getIntakeBands(range, getTessitura(intake))}
          width={cardContentWidth}
          height={Math.max(56, cardContentWidth / 6)}
        />
      </Touchable>
      {range && (
        <Row isWrapping style={styles.tiles}>
          <FigureTile value={String(intake.rangeSemitones)} label={homeText.semitones} />
          <FigureTile
            value={
              intake.comfortableKey
                ? formatKeyName(intake.comfortableKey, accidentals)
                : MISSING_FIGURE
            }
            label={homeText.comfortableKey}
          />
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.chip },
  missingRange: { gap: spacing.tight, marginBottom: spacing.tight },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 0, paddingVertical: 9, paddingRight: spacing.tight },
  fullWidthTile: { flexBasis: '100%' },
});
