import { useState } from 'react';

import { MenuRow } from '../../components/cards/MenuRow';
import { TextPromptDialog } from '../../components/overlays/TextPromptDialog';
import { useAppContext } from '../../context/AppContext';
import { normalizeName } from '../../domain/matchKey';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';

const getErrorMessage = (text: string) =>
  normalizeName(text) === 'delete' ? undefined : 'Type DELETE to continue';

export function ClearDataRow() {
  const { appStateStore, reloadApp } = useAppContext();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  // The launch that follows does the erasing, so an interrupted run finishes at the next one.
  const clearing = useExclusiveMutation(async () => {
    if (await appStateStore.getState().updateAppState({ isClearing: true })) reloadApp();
  });

  return (
    <>
      <MenuRow
        isDestructive
        icon="trash-outline"
        label="Clear all data"
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <TextPromptDialog
          isDestructive
          title="Clear all data?"
          message="Every entry, photo and friend on this phone is deleted for good. Your purchase stays."
          fieldLabel="Type DELETE to confirm"
          confirmLabel="Delete everything"
          getErrorMessage={getErrorMessage}
          onSubmit={() => clearing.run()}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
