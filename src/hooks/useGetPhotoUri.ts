import { useCallback } from 'react';

import { useServices } from '../context/AppContext';
import type { Subject } from '../domain/entry';

export function useGetPhotoUri() {
  const { photoFiles } = useServices();
  return useCallback(
    ({ photoPath }: Pick<Subject, 'photoPath'>) =>
      photoPath === undefined ? undefined : photoFiles.getUri(photoPath),
    [photoFiles],
  );
}
