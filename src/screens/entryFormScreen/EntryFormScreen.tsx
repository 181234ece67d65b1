import { useState } from 'react';

import { useAppContext } from '../../context/AppContext';
import type { StackProps } from '../../navigation/routes';
import { EntryForm } from './EntryForm';

export function EntryFormScreen({ navigation, route }: StackProps<'EntryForm'>) {
  const { services, catalogQueryStore } = useAppContext();
  // The id exists before the first save, so a repeated save cannot create a second entry.
  const [target, setTarget] = useState(() => ({
    entryId: route.params?.entryId ?? services.system.createUuid(),
    defaultCategory: catalogQueryStore.getState().query.category ?? 'other',
  }));

  return (
    <EntryForm
      key={target.entryId}
      {...target}
      navigation={navigation}
      onAddAnother={(defaultCategory) =>
        setTarget({ entryId: services.system.createUuid(), defaultCategory })
      }
    />
  );
}
