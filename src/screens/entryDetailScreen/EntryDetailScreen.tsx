import { View } from 'react-native';

import { RoundButton } from '../../components/buttons/RoundButton';
import { MenuCard, ValueRow } from '../../components/cards/MenuRow';
import { SubjectPicture } from '../../components/cards/SubjectPicture';
import { VerdictBadge } from '../../components/indicators/Badge';
import { VerdictPicker } from '../../components/inputs/VerdictPicker';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/theme/AppText';
import { CATEGORY_LABELS } from '../../constants/labels';
import { useCatalogSelector, useServices } from '../../context/AppContext';
import { findEntry } from '../../domain/catalog';
import { getPrimaryName, getSecondaryName, type Rating } from '../../domain/entry';
import { useDeleteEntries } from '../../hooks/useDeleteEntries';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useLastDefinedValue } from '../../hooks/useLastDefinedValue';
import type { StackProps } from '../../navigation/routes';
import { formatDate } from '../../utils/format';

const LONG_NAME_LENGTH = 30;

export function EntryDetailScreen({ navigation, route }: StackProps<'EntryDetail'>) {
  const { entryId } = route.params;
  const { haptics } = useServices();
  const getPhotoUri = useGetPhotoUri();
  const storedEntry = useCatalogSelector(({ catalog }) => findEntry(catalog, entryId));
  const entry = useLastDefinedValue(storedEntry, `entryId ${entryId}`);
  const updateEntries = useCatalogSelector((state) => state.updateEntries);
  const confirmAndDelete = useDeleteEntries();
  const deletion = useExclusiveMutation(async () => {
    if (await confirmAndDelete([entryId])) navigation.goBack();
  });

  function changeVerdict(verdict: Rating): void {
    haptics.playSelection();
    void updateEntries([entryId], { verdict });
  }

  const primaryName = getPrimaryName(entry);
  const secondaryName = getSecondaryName(entry);

  return (
    <Screen
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <RoundButton
            label="Edit"
            icon="create-outline"
            onPress={() => navigation.navigate('EntryForm', { entryId })}
          />
          <RoundButton label="Delete" icon="trash-outline" onPress={() => deletion.run()} />
        </ScreenHeader>
      }
    >
      <View className="w-full max-w-[420px] self-center">
        <SubjectPicture
          isLarge
          subject={entry}
          photoUri={getPhotoUri(entry)}
          className="aspect-square w-full rounded-summary"
        />
        <View className="absolute right-3 top-3">
          <VerdictBadge verdict={entry.verdict} />
        </View>
      </View>
      <View>
        <AppText
          isBold
          selectable
          role="heading"
          size={primaryName.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        >
          {primaryName}
        </AppText>
        {secondaryName && (
          <AppText selectable size="subheading" color="textMuted">
            {secondaryName}
          </AppText>
        )}
      </View>

      <VerdictPicker value={entry.verdict} onChange={changeVerdict} />
      <MenuCard>
        <ValueRow
          icon="pricetag-outline"
          label="Category"
          value={CATEGORY_LABELS[entry.category]}
        />
        <ValueRow
          icon={entry.isPrivate ? 'lock-closed-outline' : 'lock-open-outline'}
          label="Visibility"
          value={entry.isPrivate ? 'Private' : 'Public'}
        />
        <ValueRow icon="calendar-outline" label="Added" value={formatDate(entry.createdAt)} />
        <ValueRow icon="time-outline" label="Updated" value={formatDate(entry.updatedAt)} />
      </MenuCard>
    </Screen>
  );
}
