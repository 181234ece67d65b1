import { useState } from 'react';

import { PillButton } from '../../components/buttons/PillButton';
import { RoundButton } from '../../components/buttons/RoundButton';
import { RatingCardStack } from '../../components/cards/RatingCardStack';
import { RatingProgress } from '../../components/cards/RatingProgress';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateMessage } from '../../components/layout/StateMessage';
import { useFriend } from '../../hooks/useFriend';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import type { StackProps } from '../../navigation/routes';
import { RevealBadge } from './RevealBadge';
import { useRatingHistory } from './useRatingHistory';

export function RateFriendItemsScreen({ navigation, route }: StackProps<'RateFriendItems'>) {
  const { friendId } = route.params;
  const { record, items } = useFriend(friendId);
  const getPhotoUri = useGetPhotoUri();
  const { lastItemId, addRating, undoLastRating } = useRatingHistory(friendId);
  const [shouldAddToCatalog, setShouldAddToCatalog] = useState(false);
  const remainingItems = items.filter((item) => item.effectiveVerdict === 'unrated');

  function openComparison(): void {
    navigation.popTo('FriendCatalog', { friendId });
    navigation.navigate('CompareResult', { friendId });
  }

  return (
    <Screen
      header={
        <ScreenHeader title={`Rate ${record.label}'s picks`} onClose={navigation.goBack}>
          <RoundButton
            label="Undo"
            icon="arrow-undo"
            isDisabled={lastItemId === undefined}
            onPress={undoLastRating}
          />
        </ScreenHeader>
      }
    >
      <RatingProgress remainingCount={remainingItems.length} totalCount={items.length}>
        <RevealBadge item={items.find(({ id }) => id === lastItemId)} friendLabel={record.label} />
      </RatingProgress>
      {remainingItems.length > 0 ? (
        <>
          <RatingCardStack
            items={remainingItems}
            getPhotoUri={getPhotoUri}
            onRate={(item, rating) => addRating(item, rating, shouldAddToCatalog)}
          />
          <SwitchRow
            label="Add to my catalog"
            isOn={shouldAddToCatalog}
            onChange={setShouldAddToCatalog}
          />
        </>
      ) : (
        <StateMessage
          illustration="success"
          title="All rated"
          message={`You've been through all of ${record.label}'s picks. See how well you match.`}
        >
          <PillButton label="Compare" onPress={openComparison} />
        </StateMessage>
      )}
    </Screen>
  );
}
