import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';

import { RAISED_SHADOW } from '../../constants/colors';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../theme/Icon';
import { BaseInput } from './BaseInput';

interface SearchFieldProps {
  searchText: string;
  onChange: (searchText: string) => void;
}

export function SearchField({ searchText, onChange }: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const typedTextRef = useRef(searchText);

  // The field is uncontrolled, so a reset from outside has to clear it.
  useEffect(() => {
    if (searchText !== '' || typedTextRef.current === '') return;
    typedTextRef.current = '';
    inputRef.current?.clear();
  }, [searchText]);

  return (
    <View
      style={RAISED_SHADOW}
      className="flex-row items-center rounded-sheet bg-surface-raised pl-4"
    >
      <Icon name="search" size={18} color="textMuted" />
      <BaseInput
        ref={inputRef}
        label="Search"
        placeholder="Search 中文, pinyin or English"
        initialValue={searchText}
        onChangeText={(text) => {
          typedTextRef.current = text;
          onChange(text);
        }}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="search"
        className="min-h-[46px] min-w-0 flex-1 px-2.5 py-2"
      />
      {searchText !== '' && (
        <Touchable
          label="Clear search"
          onPress={() => onChange('')}
          className="h-touch w-touch items-center justify-center"
        >
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}
