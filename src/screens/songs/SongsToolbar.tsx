import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { songsText } from '../../i18n/songs';
import { colors, maxFontScales, radii, sizes, spacing, textStyles } from '../../theme';

const TABS = ['mySongs', 'suggestions'] as const;
export type SongsTab = (typeof TABS)[number];

interface SongsToolbarProps {
  tab: SongsTab;
  /** Null while the search field is closed. */
  query: string | null;
  canSearch: boolean;
  onTabChange(tab: SongsTab): void;
  onQueryChange(query: string | null): void;
}

/** The choice of list, and the search field. */
export function SongsToolbar({
  tab,
  query,
  canSearch,
  onTabChange,
  onQueryChange,
}: SongsToolbarProps) {
  return (
    <>
      <Row style={styles.toolbar}>
        <Row role="radiogroup" aria-label={songsText.lists} isWrapping style={styles.tabs}>
          {TABS.map(option => (
            <Chip
              key={option}
              label={songsText.tabs[option]}
              role="radio"
              isSelected={option === tab}
              onPress={() => onTabChange(option)}
            />
          ))}
        </Row>
        {canSearch && query === null && (
          <IconButton icon="search" label={songsText.search} onPress={() => onQueryChange('')} />
        )}
      </Row>
      {query !== null && (
        <Row style={styles.searchField}>
          <Icon name="search" size={18} color="textSecondary" />
          <TextInput
            aria-label={songsText.search}
            value={query}
            onChangeText={onQueryChange}
            placeholder={songsText.searchPlaceholder}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            maxFontSizeMultiplier={maxFontScales.body}
            style={styles.searchInput}
          />
          <IconButton icon="x" label={songsText.closeSearch} onPress={() => onQueryChange(null)} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding puts the search button under the header's button.
  toolbar: { paddingRight: spacing.chip + sizes.border },
  tabs: { flex: 1 },
  searchField: {
    paddingLeft: spacing.gap,
    paddingRight: spacing.chip,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.drawerItem,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
