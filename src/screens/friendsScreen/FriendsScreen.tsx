import { useMemo } from 'react';

import { PillButton } from '../../components/buttons/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateMessage } from '../../components/layout/StateMessage';
import { ItemList } from '../../components/lists/ItemList';
import { useCatalogSelector, useFriendsSelector, useServices } from '../../context/AppContext';
import { useDeleteFriend } from '../../hooks/useDeleteFriend';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useImportFile } from '../../hooks/useImportFile';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import type { TabProps } from '../../navigation/routes';
import { FriendRow } from './FriendRow';

export function FriendsScreen({ navigation }: TabProps<'Friends'>) {
  const { documents } = useServices();
  const friends = useValueWhileFocused(useFriendsSelector((state) => state.friends));
  const catalog = useValueWhileFocused(useCatalogSelector((state) => state.catalog));
  const rows = useMemo(
    () => friends.map((friend) => ({ id: friend.record.id, friend })),
    [friends],
  );
  const deletion = useExclusiveMutation(useDeleteFriend());
  const importFile = useImportFile();
  const fileImport = useExclusiveMutation(async () => {
    const uri = await documents.pickDocument();
    if (uri !== null) await importFile(uri, 'picker');
  }, "That file couldn't be opened. Check your free space and try again.");

  const importButtonProps = {
    icon: 'download-outline',
    label: 'Import file',
    onPress: () => fileImport.run(),
  } as const;

  if (friends.length === 0) {
    return (
      <Screen hasTabBar header={<ScreenHeader title="Friends" />}>
        <StateMessage
          illustration="incomingFile"
          title="Import a friend's catalog file"
          message="Ask a friend for their .tastecat file, then see how closely your tastes match."
        >
          <PillButton {...importButtonProps} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen
      hasTabBar
      hasList
      header={
        <ScreenHeader title="Friends">
          <PillButton isSmall {...importButtonProps} />
        </ScreenHeader>
      }
    >
      <ItemList
        data={rows}
        scrollResetKey={friends[0]?.record.importId}
        renderItem={({ item: { id, friend } }) => (
          <FriendRow
            // Resets the swipe of a recycled row.
            key={id}
            friend={friend}
            catalog={catalog}
            onPress={() => navigation.navigate('FriendCatalog', { friendId: id })}
            onDelete={() => deletion.run(friend.record)}
          />
        )}
      />
    </Screen>
  );
}
