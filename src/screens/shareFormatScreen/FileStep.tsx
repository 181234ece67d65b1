import { useState, type ReactNode } from 'react';

import logo from '../../assets/logo.png';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { TextField } from '../../components/inputs/TextField';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/theme/AppText';
import { Illustration } from '../../components/theme/Illustration';
import { useAppStateSelector } from '../../context/AppContext';
import { createCatalogFileName } from '../../domain/catalogFile';
import { getPhotoPaths, type Entry } from '../../domain/entry';
import { MAX_LABEL_LENGTH } from '../../domain/friend';
import { selectShareableEntries } from '../../domain/shareSelection';
import { countOpinions } from '../../domain/statistics';
import { cleanText, truncateText } from '../../domain/text';
import {
  formatCount,
  formatEntryCount,
  formatOpinionCounts,
  getLabelErrorMessage,
} from '../../utils/format';
import { useFileExport } from './useFileExport';

interface FileStepProps {
  header: ReactNode;
  entries: readonly Entry[];
  selectedEntryIds: ReadonlySet<string>;
}

export function FileStep({ header, entries, selectedEntryIds }: FileStepProps) {
  const fileExport = useFileExport();
  const storedLabel = useAppStateSelector(({ appState }) => appState.ownerLabel);
  const [typedLabel, setTypedLabel] = useState(storedLabel ?? '');
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const ownerLabel = cleanText(typedLabel);
  const errorMessage = getLabelErrorMessage(ownerLabel);
  const sharedEntries = selectShareableEntries(entries, selectedEntryIds);
  const photoCount = getPhotoPaths(sharedEntries).length;

  function exportFile(): void {
    setHasSubmitted(true);
    if (errorMessage === undefined)
      fileExport.run({ ownerLabel, selectedEntryIds, includesPhotos });
  }

  return (
    <Screen
      header={header}
      footer={<PillButton icon="share-outline" label="Export file" onPress={exportFile} />}
    >
      <TextField
        label="Your name, as your friend will see it"
        initialValue={typedLabel}
        errorMessage={hasSubmitted ? errorMessage : undefined}
        onChangeText={setTypedLabel}
        returnKeyType="done"
      />
      <Card isSummary className="items-center gap-1 px-4 py-6">
        <Illustration source={logo} size={84} />
        <AppText isBold size="heading" className="max-w-full pt-2 text-center">
          {createCatalogFileName(truncateText(ownerLabel, MAX_LABEL_LENGTH) || 'Your name')}
        </AppText>
        <AppText size="caption" color="textMuted" className="text-center">
          {`${formatEntryCount(sharedEntries.length)} · ${formatOpinionCounts(countOpinions(sharedEntries))}`}
        </AppText>
      </Card>
      {photoCount > 0 && (
        <SwitchRow
          label="Include photos"
          details={{ icon: 'images', description: formatCount(photoCount, 'photo') }}
          isOn={includesPhotos}
          onChange={setIncludesPhotos}
        />
      )}
      <Notice
        icon="people"
        message="Your friend opens this file in Tastecat to rate your entries and see how well you match."
      />
    </Screen>
  );
}
