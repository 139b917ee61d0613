import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider, Tile } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Row, RowFill } from '../../components/Row';
import { accountText } from '../../i18n/account';
import { formatDayAndTime } from '../../i18n/format';
import { useAppModel, useNow } from '../../model/hooks';
import { spacing } from '../../theme';
import { useAccountState } from './useAccountState';

const text = accountText.sync;

/** An address is one long word, which breaks anywhere when it does not fit. */
const EMAIL_MAX_FONT_SCALE = 1.6;

const STATUS_ICONS = {
  idle: { name: 'cloud-check', tone: 'success' },
  partial: { name: 'cloud-alert', tone: 'warning' },
  syncing: { name: 'refresh-cw', tone: 'accent' },
  offline: { name: 'cloud-off', tone: 'warning' },
  failed: { name: 'cloud-alert', tone: 'danger' },
} as const;

function StatusRow() {
  const status = useAccountState(state =>
    state.status === 'idle' && state.rejectedCount > 0 ? 'partial' : state.status,
  );
  return (
    <Row gap={spacing.gap} accessible aria-live="polite">
      <IconTile {...STATUS_ICONS[status]} />
      <RowFill>
        <AppText variant="title">{text.statuses[status].title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {text.statuses[status].detail}
        </AppText>
      </RowFill>
    </Row>
  );
}

function FigureTile({ label, value }: { label: string; value: string }) {
  return (
    <Tile accessible style={styles.tile}>
      <AppText variant="bodyStrong">{value}</AppText>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
    </Tile>
  );
}

export function SyncCard({ email }: { email: string }) {
  const { account } = useAppModel();
  const lastSyncAt = useAccountState(state => state.lastSyncAt);
  const pendingCount = useAccountState(state => state.pendingCount);
  const nowMs = useNow();
  return (
    <Card>
      <View accessible style={styles.identity}>
        <AppText variant="overline" color="textSecondary">
          {text.signedInAs}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={EMAIL_MAX_FONT_SCALE}>
          {email}
        </AppText>
      </View>
      <Divider />
      <StatusRow />
      <Row isWrapping style={styles.tiles}>
        <FigureTile
          label={text.lastSync}
          value={lastSyncAt ? formatDayAndTime(lastSyncAt, nowMs) : text.neverSynced}
        />
        <FigureTile label={text.pending} value={text.pendingCount(pendingCount)} />
      </Row>
      <Button
        label={text.syncNow}
        icon="refresh-cw"
        onPress={() => reportFailedWrite(account.syncNow())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.tight },
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
