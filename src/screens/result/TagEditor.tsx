import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { commonText } from '../../i18n/common';
import { tagText } from '../../i18n/result';
import { listDistinctTags, useTags } from '../../model/useTags';
import {
  countCharacters,
  getTagKey,
  MAX_TAG_LENGTH,
  normalizeText,
} from '../../records/inputRules';

const MAX_SUGGESTION_COUNT = 5;

function findTagError(tag: string): string | undefined {
  if (tag === '') {
    return tagText.missing;
  }
  return countCharacters(tag) > MAX_TAG_LENGTH ? tagText.tooLong(MAX_TAG_LENGTH) : undefined;
}

function findSameTag(tags: string[], tag: string): string | undefined {
  return tags.find(other => getTagKey(other) === getTagKey(tag));
}

interface TagEditorProps {
  tag: string | null;
  onChange(tag: string | null): void;
}

export function TagEditor({ tag, onChange }: TagEditorProps) {
  const knownTags = listDistinctTags([...tagText.presets, ...useTags()]);
  // The order is fixed when the editor opens, so that no chip moves under the finger.
  const [suggestions] = useState(knownTags.slice(0, MAX_SUGGESTION_COUNT));
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const chips = listDistinctTags([...suggestions, tag]);
  const selectedChip = tag === null ? undefined : findSameTag(chips, tag);
  const closeDialog = () => setIsTyping(false);

  function submitText() {
    const typedTag = normalizeText(text);
    const typedError = findTagError(typedTag);
    setError(typedError);
    if (!typedError) {
      onChange(findSameTag(knownTags, typedTag) ?? typedTag);
      setText('');
      closeDialog();
    }
  }

  return (
    <Row isWrapping>
      {chips.map(chip => (
        <Chip
          key={chip}
          label={chip}
          role="checkbox"
          isSelected={chip === selectedChip}
          onPress={() => onChange(chip === selectedChip ? null : chip)}
        />
      ))}
      <Chip
        label={tagText.add}
        accessibleLabel={tagText.addLabel}
        onPress={() => setIsTyping(true)}
      />
      <Dialog
        isVisible={isTyping}
        title={tagText.addLabel}
        onClose={closeDialog}
        actions={
          <>
            <Button label={tagText.confirm} onPress={submitText} />
            <Button label={commonText.cancel} variant="text" onPress={closeDialog} />
          </>
        }
      >
        <TextField
          label={tagText.fieldLabel}
          value={text}
          placeholder={tagText.placeholder}
          hint={tagText.hint(MAX_TAG_LENGTH)}
          error={error}
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          onSubmitEditing={submitText}
          onChangeText={newText => {
            setText(newText);
            setError(undefined);
          }}
        />
      </Dialog>
    </Row>
  );
}
