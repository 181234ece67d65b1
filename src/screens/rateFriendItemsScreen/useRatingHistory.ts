import { useState } from 'react';

import { useAppContext } from '../../context/AppContext';
import type { ResolvedItem } from '../../domain/effectiveVerdict';
import type { Rating } from '../../domain/entry';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useRateItem } from '../../hooks/useRateItem';
import type { SavedChange } from '../../store/catalogStore';

interface RatingStep {
  itemId: string;
  /** Resolves to null when the item was not added to the catalog. */
  catalogChange: Promise<SavedChange | null>;
}

/** Rates a friend's items and undoes those ratings, latest first. */
export function useRatingHistory(friendId: string) {
  const { catalogStore, friendsStore } = useAppContext();
  const rateItem = useRateItem(friendId);
  const [steps, setSteps] = useState<readonly RatingStep[]>([]);
  const lastStep = steps.at(-1);

  function addRating(item: ResolvedItem, verdict: Rating, shouldAddToCatalog: boolean): void {
    const catalogChange = rateItem(item.id, verdict).then((isSaved) => {
      if (!isSaved) setSteps((previous) => previous.filter((other) => other !== step));
      if (!isSaved || !shouldAddToCatalog) return null;
      return catalogStore.getState().mergeItems([{ ...item, verdict }]);
    });
    const step: RatingStep = { itemId: item.id, catalogChange };
    setSteps((previous) => [...previous, step]);
  }

  const undoing = useExclusiveMutation(async (step: RatingStep) => {
    const catalogChange = await step.catalogChange;
    if (catalogChange && !(await catalogChange.undo())) return;
    if (!(await friendsStore.getState().rateItem(friendId, step.itemId, 'unrated'))) return;
    setSteps((previous) => previous.filter((other) => other !== step));
  });

  return {
    lastItemId: lastStep?.itemId,
    addRating,
    undoLastRating: () => lastStep && undoing.run(lastStep),
  };
}
