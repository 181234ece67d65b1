import { useState } from 'react';

import { RoundButton } from '../../components/buttons/RoundButton';
import { MenuCard, MenuRow } from '../../components/cards/MenuRow';
import { Sheet } from '../../components/overlays/Sheet';
import { TextPromptDialog } from '../../components/overlays/TextPromptDialog';
import { useFriendsSelector } from '../../context/AppContext';
import type { FriendRecord } from '../../domain/friend';
import { cleanText } from '../../domain/text';
import { useDeleteFriend } from '../../hooks/useDeleteFriend';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { getLabelErrorMessage } from '../../utils/format';
import { useMergeOwnCatalog } from './useMergeOwnCatalog';

interface FriendMenuProps {
  record: FriendRecord;
  onDeleted: () => void;
}

export function FriendMenu({ record, onDeleted }: FriendMenuProps) {
  const [overlay, setOverlay] = useState<'menu' | 'rename' | null>(null);
  const renameFriend = useFriendsSelector((state) => state.renameFriend);
  const confirmAndDelete = useDeleteFriend();
  const merge = useMergeOwnCatalog(record.id);
  const closeOverlay = () => setOverlay(null);

  const renaming = useExclusiveMutation(async (label: string) => {
    if (await renameFriend(record.id, cleanText(label))) closeOverlay();
  });
  const deletion = useExclusiveMutation(async () => {
    closeOverlay();
    if (await confirmAndDelete(record)) onDeleted();
  });

  return (
    <>
      <RoundButton label="More" icon="ellipsis-horizontal" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <Sheet title={record.label} onClose={closeOverlay}>
          <MenuCard>
            <MenuRow icon="pencil-outline" label="Rename" onPress={() => setOverlay('rename')} />
            <MenuRow
              icon="person-outline"
              label="This is my own catalog"
              onPress={() => {
                closeOverlay();
                merge.run();
              }}
            />
            <MenuRow
              isDestructive
              icon="trash-outline"
              label="Delete"
              onPress={() => deletion.run()}
            />
          </MenuCard>
        </Sheet>
      )}
      {overlay === 'rename' && (
        <TextPromptDialog
          title="Rename"
          fieldLabel="Friend's name"
          initialValue={record.label}
          confirmLabel="Save"
          getErrorMessage={getLabelErrorMessage}
          onSubmit={renaming.run}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
