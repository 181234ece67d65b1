import { useState } from 'react';

import { useAppContext, useCatalogSelector } from '../../context/AppContext';
import { findEntry } from '../../domain/catalog';
import {
  cleanNames,
  validateNames,
  type Category,
  type Entry,
  type EntryFormValues,
} from '../../domain/entry';
import { createMatchKey } from '../../domain/matchKey';
import { findItemsByMatchKeys } from '../../domain/nameIndex';
import { containsChinese } from '../../domain/text';

export interface EntryDefaults {
  category: Category;
  name?: string;
}

function createNewValues({ category, name = '' }: EntryDefaults): EntryFormValues {
  const isChinese = containsChinese(name);
  return {
    nameZh: isChinese ? name : '',
    nameEn: isChinese ? '' : name,
    category,
    verdict: 'unrated',
    isPrivate: false,
    photoPath: undefined,
  };
}

function createEditValues(entry: Entry): EntryFormValues {
  const { nameZh = '', nameEn = '', category, verdict, isPrivate, photoPath } = entry;
  return { nameZh, nameEn, category, verdict, isPrivate, photoPath };
}

/** The values and the validation of the form for `entryId`, which need not exist yet. */
export function useEntryForm(entryId: string, defaults: EntryDefaults) {
  const { catalogStore, catalogQueryStore, entryDraftStore } = useAppContext();
  const { catalog, saveEntry } = useCatalogSelector((state) => state);
  const [initial] = useState(() => {
    const entry = findEntry(catalog, entryId);
    const { draft } = entryDraftStore.getState();
    return {
      isEditing: entry !== undefined,
      values: entry ? createEditValues(entry) : createNewValues(defaults),
      draftValues: draft?.entryId === entryId ? draft.values : undefined,
    };
  });
  const [values, setValues] = useState(initial.draftValues ?? initial.values);
  const [submitCount, setSubmitCount] = useState(0);

  const names = cleanNames(values);
  const nameErrors = validateNames(names);
  const fieldNames = Object.keys(initial.values) as (keyof EntryFormValues)[];

  /** Resolves to whether the entry was valid and its write succeeded. */
  async function submitForm(): Promise<boolean> {
    setSubmitCount((count) => count + 1);
    if (nameErrors) return false;
    if (!(await saveEntry(entryId, { ...values, ...names }))) return false;
    const savedEntry = findEntry(catalogStore.getState().catalog, entryId);
    if (savedEntry && !initial.isEditing) catalogQueryStore.getState().revealEntry(savedEntry);
    return true;
  }

  return {
    values,
    names,
    isEditing: initial.isEditing,
    isRecoveredDraft: initial.draftValues !== undefined,
    hasChanges: fieldNames.some((name) => values[name] !== initial.values[name]),
    submitCount,
    nameErrors: submitCount > 0 ? nameErrors : null,
    duplicateEntry: findItemsByMatchKeys(catalog, [createMatchKey(names)])[0]?.find(
      (entry) => entry.id !== entryId,
    ),
    updateValues: (fields: Partial<EntryFormValues>) =>
      setValues((previous) => ({ ...previous, ...fields })),
    submitForm,
  };
}
