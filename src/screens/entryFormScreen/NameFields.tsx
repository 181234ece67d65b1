import { useEffect, useEffectEvent, useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '../../components/inputs/TextField';
import { Notice } from '../../components/layout/Notice';
import {
  MAX_NAME_LENGTH,
  getPrimaryName,
  type Entry,
  type EntryFormValues,
  type NameErrors,
} from '../../domain/entry';
import { formatLengthLimit } from '../../utils/format';

const ERROR_MESSAGES = {
  missing: 'Add a name',
  tooLong: formatLengthLimit(MAX_NAME_LENGTH),
};

interface NameFieldsProps {
  values: EntryFormValues;
  errors: NameErrors | null;
  /** Each increase moves the focus to the first invalid field, which scrolls it into view. */
  submitCount: number;
  duplicateEntry: Entry | undefined;
  onChange: (fields: Partial<EntryFormValues>) => void;
}

export function NameFields({
  values,
  errors,
  submitCount,
  duplicateEntry,
  onChange,
}: NameFieldsProps) {
  const chineseInputRef = useRef<TextInput>(null);
  const englishInputRef = useRef<TextInput>(null);

  const focusInvalidField = useEffectEvent(() => {
    if (errors) (errors.nameZh ? chineseInputRef : englishInputRef).current?.focus();
  });
  useEffect(() => focusInvalidField(), [submitCount]);

  return (
    <>
      <TextField
        ref={chineseInputRef}
        isChinese
        label="Chinese name"
        initialValue={values.nameZh}
        errorMessage={errors?.nameZh && ERROR_MESSAGES[errors.nameZh]}
        onChangeText={(nameZh) => onChange({ nameZh })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => englishInputRef.current?.focus()}
      />
      <TextField
        ref={englishInputRef}
        label="English name"
        initialValue={values.nameEn}
        errorMessage={errors?.nameEn && ERROR_MESSAGES[errors.nameEn]}
        onChangeText={(nameEn) => onChange({ nameEn })}
        returnKeyType="done"
      />
      {duplicateEntry && (
        <Notice
          isWarning
          icon="copy-outline"
          message={`${getPrimaryName(duplicateEntry)} is already in your catalog. You can still save this one.`}
        />
      )}
    </>
  );
}
