import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppContext } from '../../context/AppContext';
import { findEntry } from '../../domain/catalog';
import type { EntryFormValues } from '../../domain/entry';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { discardPhotos, storePhoto } from '../../services/storage/photos';
import type { PhotoPickResult } from '../../services/types';
import { notifyFailure } from '../../utils/notifications';

export type PhotoSource = 'camera' | 'library';

interface FormPhotoOptions {
  entryId: string;
  values: EntryFormValues;
  isRecoveredDraft: boolean;
  onPhotoStored: (photoPath: string) => void;
}

/** Picks and stores the form's photo, and cleans up the photos that the entry did not keep. */
export function useFormPhoto({
  entryId,
  values,
  isRecoveredDraft,
  onPhotoStored,
}: FormPhotoOptions) {
  const { services, catalogStore, entryDraftStore } = useAppContext();
  const { photoPicker } = services;
  const { saveDraft, removeDraft } = entryDraftStore.getState();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const storedPathsRef = useRef(isRecoveredDraft && values.photoPath ? [values.photoPath] : []);
  const isReleasedRef = useRef(false);

  async function pickPhoto(source: PhotoSource | 'pending'): Promise<PhotoPickResult> {
    if (source === 'pending') {
      const uri = await photoPicker.getPendingPhotoUri();
      return uri === null ? { status: 'cancelled' } : { status: 'picked', uri };
    }
    // Android may kill the activity while a picker is open.
    if (!(await saveDraft(entryId, values))) return { status: 'cancelled' };
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.choosePhoto({ isSquare: true }));
    setDeniedSource(result.status === 'denied' ? source : null);
    return result;
  }

  const photoAddition = useExclusiveMutation(async (source: PhotoSource | 'pending') => {
    const result = await pickPhoto(source);
    if (result.status !== 'picked') return;
    const photoPath = await storePhoto(services, result.uri, 'entry');
    if (photoPath === null) return notifyFailure("That photo couldn't be read. Try another one.");
    if (isReleasedRef.current) return discardPhotos(services, [photoPath]);
    storedPathsRef.current.push(photoPath);
    onPhotoStored(photoPath);
    await saveDraft(entryId, { ...values, photoPath });
  }, "The photo couldn't be added. Check your free space and try again.");

  const recoverPendingPhoto = useEffectEvent(() => {
    if (isRecoveredDraft) photoAddition.run('pending');
  });
  useEffect(() => recoverPendingPhoto(), []);

  /** Call when the form closes. Not on unmount, which also happens when the activity is killed. */
  async function releaseDraft(): Promise<void> {
    isReleasedRef.current = true;
    if (!(await removeDraft())) return;
    const savedPath = findEntry(catalogStore.getState().catalog, entryId)?.photoPath;
    const unusedPaths = storedPathsRef.current.filter((path) => path !== savedPath);
    await discardPhotos(services, unusedPaths);
  }

  return {
    addPhoto: (source: PhotoSource) => photoAddition.run(source),
    isPending: photoAddition.isPending,
    deniedSource,
    releaseDraft,
  };
}
