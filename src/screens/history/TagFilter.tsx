import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { historyText } from '../../i18n/history';
import { getTagKey } from '../../records/inputRules';
import { spacing, useLayout } from '../../theme';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | null;
  onSelect(tag: string | null): void;
}

/** One line of chips, which scrolls to the edges of the screen. */
export function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps) {
  const { contentWidth } = useLayout();
  const margin = (useWindowDimensions().width - contentWidth) / 2;
  return (
    <View
      role="radiogroup"
      aria-label={historyText.tagFilter}
      style={{ marginHorizontal: -margin }}
    >
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={[null, ...tags]}
        keyExtractor={tag => (tag === null ? 'all' : `tag:${getTagKey(tag)}`)}
        contentContainerStyle={[styles.chips, { paddingHorizontal: margin }]}
        renderItem={({ item: tag }) => (
          <View style={{ maxWidth: contentWidth }}>
            <Chip
              role="radio"
              label={tag ?? historyText.allTags}
              isSelected={tag === selectedTag}
              onPress={() => onSelect(tag)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.chip, alignItems: 'center' },
});
