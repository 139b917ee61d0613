import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, useScreenContentStyle } from '../../components/Screen';
import { songsText } from '../../i18n/songs';
import { useSongs } from '../../model/hooks';
import type { RootScreenProps } from '../../navigation/routes';
import type { IntakeDraft } from '../../records/types';
import { spacing } from '../../theme';
import { ChosenIntakeRow } from './ChosenIntakeRow';
import {
  NoMatchState,
  NoRangeNotice,
  NoRangeState,
  NoSongsState,
  NoSuggestionState,
} from './emptyStates';
import { IntakePicker } from './IntakePicker';
import { hasRange } from './intakeVoice';
import { RangeBarLegend } from './RangeBar';
import { SongRow } from './SongRow';
import { createSongMatcher } from './songSearch';
import { SongsToolbar, type SongsTab } from './SongsToolbar';
import { SuggestionRow } from './SuggestionRow';
import { useBackButton } from '../../navigation/useBackButton';
import { useIntakeChoice } from './useIntakeChoice';
import { useSongItems, type SongItem } from './useSongItems';

/** `displayedIntake` is that of the Result underneath. It is absent in the drawer. */
function SongsView({ displayedIntake }: { displayedIntake?: IntakeDraft }) {
  const navigation = useNavigation();
  const contentStyle = useScreenContentStyle();
  const hasSongs = useSongs().length > 0;
  const isAboveResult = displayedIntake !== undefined;
  const { intakes, intake, voice, chooseIntake } = useIntakeChoice(displayedIntake);
  const [tab, setTab] = useState<SongsTab>(isAboveResult && !hasSongs ? 'suggestions' : 'mySongs');
  const [query, setQuery] = useState<string | null>(null);
  const [isChoosingIntake, setIsChoosingIntake] = useState(false);
  const items = useSongItems(tab, voice);
  const matchingItems = useMemo(() => {
    const isMatch = createSongMatcher(query ?? '');
    return items.filter(item => isMatch(item.song));
  }, [items, query]);
  const closeSearch = useCallback(() => setQuery(null), []);
  useBackButton(query !== null, closeSearch);

  function openIntakePicker() {
    Keyboard.dismiss();
    setIsChoosingIntake(true);
  }

  function addSong() {
    // The form returns to a list that shows the new song.
    setTab('mySongs');
    closeSearch();
    navigation.navigate('SongForm', {});
  }

  function renderItem({ item }: { item: SongItem }) {
    return item.kind === 'song' ? (
      <SongRow song={item.song} voice={voice} />
    ) : (
      <SuggestionRow song={item.song} range={item.range} isAdded={item.isAdded} />
    );
  }

  function renderEmptyState() {
    if (items.length > 0) {
      return <NoMatchState onClear={closeSearch} />;
    }
    if (tab === 'mySongs') {
      return <NoSongsState onAdd={addSong} onSuggest={() => setTab('suggestions')} />;
    }
    return voice ? (
      <NoSuggestionState range={voice.range} isAboveResult={isAboveResult} />
    ) : (
      <NoRangeState isAboveResult={isAboveResult} />
    );
  }

  const header = (
    <>
      <SongsToolbar
        tab={tab}
        query={query}
        canSearch={items.length > 0}
        onTabChange={setTab}
        onQueryChange={setQuery}
      />
      {intake && displayedIntake && !hasRange(displayedIntake) && (
        <Notice
          icon="info"
          tone="warning"
          title={songsText.noRange.title}
          message={songsText.otherIntakeUsed}
        />
      )}
      {intake && (
        <ChosenIntakeRow
          intake={intake}
          canChange={intakes.length > 1}
          onChange={openIntakePicker}
        />
      )}
      {!intake && items.length > 0 && <NoRangeNotice isAboveResult={isAboveResult} />}
    </>
  );
  const footer =
    tab === 'mySongs' ? (
      <RangeBarLegend />
    ) : (
      <AppText variant="detail" color="textSecondary" align="center">
        {songsText.suggestionsNote}
      </AppText>
    );

  return (
    <Screen
      title={songsText.title}
      leading={isAboveResult ? 'back' : 'menu'}
      trailing={<IconButton icon="plus" label={songsText.newSong} onPress={addSong} />}
      isScrollable={false}
    >
      <FlatList
        data={matchingItems}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={voice && matchingItems.length > 0 ? footer : null}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <IntakePicker
        isVisible={isChoosingIntake}
        intakes={intakes}
        selectedId={intake?.id}
        onSelect={chooseIntake}
        onClose={() => setIsChoosingIntake(false)}
      />
    </Screen>
  );
}

export function SongsScreen() {
  return <SongsView />;
}

export function FindSongsScreen({ route }: RootScreenProps<'FindSongs'>) {
  return <SongsView displayedIntake={route.params.intake} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
