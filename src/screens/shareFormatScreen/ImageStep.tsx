import { useMemo, type ReactNode } from 'react';

import { TextField } from '../../components/inputs/TextField';
import { ImageComposer } from '../../components/share/ImageComposer';
import { useShareDraftSelector } from '../../context/AppContext';
import type { Entry } from '../../domain/entry';
import { MAX_TITLE_LENGTH, createCatalogImageContent } from '../../domain/longImageContent';
import { cleanText, exceedsLength } from '../../domain/text';
import { useImageComposer } from '../../hooks/useImageComposer';
import { formatLengthLimit } from '../../utils/format';

interface ImageStepProps {
  header: ReactNode;
  entries: readonly Entry[];
  selectedEntryIds: ReadonlySet<string>;
}

export function ImageStep({ header, entries, selectedEntryIds }: ImageStepProps) {
  const typedTitle = useShareDraftSelector((draft) => draft.title);
  const updateDraft = useShareDraftSelector((draft) => draft.updateDraft);
  const title = cleanText(typedTitle);
  const isTitleTooLong = exceedsLength(title, MAX_TITLE_LENGTH);
  const content = useMemo(
    () => createCatalogImageContent(entries, selectedEntryIds, title),
    [entries, selectedEntryIds, title],
  );
  const composer = useImageComposer(content);

  return (
    <ImageComposer {...composer} header={header} isDisabled={isTitleTooLong}>
      <TextField
        label="Title (optional)"
        placeholder="My taste"
        initialValue={typedTitle}
        errorMessage={isTitleTooLong ? formatLengthLimit(MAX_TITLE_LENGTH) : undefined}
        onChangeText={(text) => updateDraft({ title: text })}
        returnKeyType="done"
      />
    </ImageComposer>
  );
}
