import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tile } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { accountText } from '../../i18n/account';
import { formatDayAndTime } from '../../i18n/format';
import { useIntakes, useNow, useSongs } from '../../model/hooks';
import { spacing } from '../../theme';
import { useAccountState } from './useAccountState';

const MAX_LISTED_ROW_COUNT = 3;
const text = accountText.rejected;

function RejectedRowList({ rejectedCount }: { rejectedCount: number }) {
  const nowMs = useNow();
  const rows = [...useIntakes(), ...useSongs()]
    .filter(row => row.syncState === 'rejected')
    .slice(0, MAX_LISTED_ROW_COUNT);
  // A refused deletion is counted, but has nothing left to name.
  if (rows.length === 0) {
    return null;
  }
  return (
    <Tile style={styles.list}>
      {rows.map(row => (
        <AppText key={row.id} variant="label">
          {'title' in row
            ? text.song(row.title)
            : text.intake(formatDayAndTime(row.createdAt, nowMs))}
        </AppText>
      ))}
      {rejectedCount > rows.length && (
        <AppText variant="detail" color="textSecondary">
          {text.more(rejectedCount - rows.length)}
        </AppText>
      )}
    </Tile>
  );
}

export function RejectedRowsNotice() {
  const rejectedCount = useAccountState(state => state.rejectedCount);
  if (rejectedCount === 0) {
    return null;
  }
  return (
    <Notice
      icon="triangle-alert"
      tone="warning"
      title={text.title(rejectedCount)}
      message={text.message}
    >
      <RejectedRowList rejectedCount={rejectedCount} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.chip },
});
