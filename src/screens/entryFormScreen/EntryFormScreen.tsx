import { useState } from 'react';

import { useAppContext } from '../../context/AppContext';
import type { StackProps } from '../../navigation/routes';
import { EntryForm } from './EntryForm';
import type { EntryDefaults } from './useEntryForm';

export function EntryFormScreen({ navigation, route }: StackProps<'EntryForm'>) {
  const { services, catalogQueryStore } = useAppContext();
  // The id exists before the first save, so a repeated save cannot create a second entry.
  const [target, setTarget] = useState<{ entryId: string; defaults: EntryDefaults }>(() => ({
    entryId: route.params?.entryId ?? services.system.createUuid(),
    defaults: {
      category: catalogQueryStore.getState().query.category ?? 'other',
      name: route.params?.name,
    },
  }));

  return (
    <EntryForm
      key={target.entryId}
      {...target}
      navigation={navigation}
      onAddAnother={(category) =>
        setTarget({ entryId: services.system.createUuid(), defaults: { category } })
      }
    />
  );
}
