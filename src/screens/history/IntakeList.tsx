import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useScreenContentStyle } from '../../components/Screen';
import { historyText } from '../../i18n/history';
import type { Intake } from '../../records/types';
import { sizes, spacing } from '../../theme';
import { IntakeRow } from './IntakeRow';
import { TagFilter } from './TagFilter';
import { TrendCard } from './TrendCard';
import type { ListMode, useListMode } from './useListMode';
import { useTagFilter } from './useTagFilter';

/** In screen heights. Each row holds a gesture handler, so fewer are kept than by default. */
const WINDOW_SIZE = 7;
const SCROLL_EVENT_INTERVAL_MS = 100;

function ListHeading(props: { count: number; mode: ListMode; onChangeMode(mode: ListMode): void }) {
  const { count, mode, onChangeMode } = props;
  const isEditing = mode === 'edit';
  return (
    <Row isSpread style={styles.heading}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {historyText.intakeCount(count)}
      </AppText>
      {mode !== 'select' && (
        <Button
          variant="text"
          label={isEditing ? historyText.done : historyText.edit}
          accessibleLabel={isEditing ? historyText.done : historyText.editLabel}
          onPress={() => onChangeMode(isEditing ? 'browse' : 'edit')}
        />
      )}
    </Row>
  );
}

interface IntakeListProps extends ReturnType<typeof useListMode> {
  onDelete(intake: Intake): void;
}

/** The chart, the tag filter and the rows. There must be at least one intake. */
export function IntakeList(props: IntakeListProps) {
  const { mode, changeMode, selectedIds, toggleSelection, onDelete } = props;
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle(mode === 'select');
  const { tags, selectedTag, selectTag, filteredIntakes } = useTagFilter();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const listRef = useRef<FlatList<Intake>>(null);
  const scrollOffsetRef = useRef(0);
  const chartHeightRef = useRef(0);

  useEffect(() => {
    setSwipedId(null);
    // On a small phone the chart would hide the rows that are to be selected.
    const rowsOffset = chartHeightRef.current + spacing.gap;
    if (mode === 'select' && scrollOffsetRef.current < rowsOffset) {
      listRef.current?.scrollToOffset({ offset: rowsOffset });
    }
  }, [mode]);

  const changeSwipe = useCallback((id: string, isSwiped: boolean) => {
    if (isSwiped) {
      setSwipedId(id);
    } else {
      setSwipedId(currentId => (currentId === id ? null : currentId));
    }
  }, []);
  const openIntake = useCallback(
    (intakeId: string) => {
      setSwipedId(null);
      navigation.navigate('SavedResult', { intakeId });
    },
    [navigation],
  );
  const requestDelete = useCallback(
    (intake: Intake) => {
      setSwipedId(null);
      onDelete(intake);
    },
    [onDelete],
  );

  return (
    <FlatList
      ref={listRef}
      data={filteredIntakes}
      keyExtractor={intake => intake.id}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={contentStyle}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onScrollBeginDrag={() => setSwipedId(null)}
      ListHeaderComponent={
        <View style={styles.header}>
          <View
            onLayout={({ nativeEvent }) => (chartHeightRef.current = nativeEvent.layout.height)}
          >
            <TrendCard intakes={filteredIntakes} />
          </View>
          {tags.length > 0 && (
            <TagFilter tags={tags} selectedTag={selectedTag} onSelect={selectTag} />
          )}
          <ListHeading count={filteredIntakes.length} mode={mode} onChangeMode={changeMode} />
        </View>
      }
      renderItem={({ item: intake }) => (
        <IntakeRow
          intake={intake}
          mode={mode}
          isSelected={selectedIds.includes(intake.id)}
          isSwiped={intake.id === swipedId}
          onOpen={openIntake}
          onToggle={toggleSelection}
          onSwipeChange={changeSwipe}
          onDelete={requestDelete}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, marginBottom: -spacing.gap },
  heading: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.chip,
    paddingHorizontal: spacing.chip,
  },
});
