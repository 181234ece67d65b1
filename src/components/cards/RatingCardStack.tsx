import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Rating, Subject } from '../../domain/entry';
import { RatingButtons } from '../buttons/RatingButtons';
import { Card } from './Card';
import { CARD_EXIT_DURATION_MS, RatingCard } from './RatingCard';

const BACK_CARD_STYLE = { transform: [{ rotate: '2.5deg' }] };

interface RatingCardStackProps<Item> {
  /** The items that are still unrated. The first one is on top. */
  items: readonly Item[];
  getPhotoUri: (subject: Subject) => string | undefined;
  onRate: (item: Item, rating: Rating) => void;
}

export function RatingCardStack<Item extends Subject & { id: string }>({
  items,
  getPhotoUri,
  onRate,
}: RatingCardStackProps<Item>) {
  // While a card leaves, input is ignored, so a double tap cannot rate the next card.
  const [leaving, setLeaving] = useState<{ item: Item; rating: Rating } | null>(null);

  useEffect(() => {
    if (!leaving) return;
    const timer = setTimeout(() => setLeaving(null), CARD_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [leaving]);

  const [activeItem, waitingItem] = items.slice(0, 3).filter(({ id }) => id !== leaving?.item.id);

  function rateActiveItem(rating: Rating): void {
    if (!activeItem || leaving) return;
    setLeaving({ item: activeItem, rating });
    onRate(activeItem, rating);
  }

  const cards = [
    waitingItem && { item: waitingItem, phase: 'waiting' as const },
    activeItem && { item: activeItem, phase: 'active' as const },
    leaving && { item: leaving.item, phase: leaving.rating },
  ].filter((card) => !!card);

  return (
    <View className="grow justify-center gap-5 pt-2">
      <View className="max-h-[480px] min-h-[230px] w-[90%] max-w-dialog grow self-center">
        {items.length > 2 && (
          <Card isSummary className="absolute inset-0" style={BACK_CARD_STYLE} />
        )}
        {cards.map(({ item, phase }) => (
          <RatingCard
            key={item.id}
            subject={item}
            photoUri={getPhotoUri(item)}
            phase={phase}
            isSwipeEnabled={phase === 'active' && !leaving}
            onSwipe={rateActiveItem}
          />
        ))}
      </View>
      <RatingButtons onRate={rateActiveItem} isDisabled={leaving !== null} />
    </View>
  );
}
