import { useMemo, useState } from 'react';

import { TextField } from '../../components/inputs/TextField';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ImageComposer } from '../../components/share/ImageComposer';
import { LimitMessage } from '../../components/share/LimitMessage';
import { StepLabel } from '../../components/share/StepLabel';
import { useAppStateSelector, useShareDraftSelector } from '../../context/AppContext';
import { listPairs } from '../../domain/compatibility';
import { MAX_IMAGE_ITEM_COUNT, createComparisonImageContent } from '../../domain/longImageContent';
import { cleanText } from '../../domain/text';
import { useImageComposer } from '../../hooks/useImageComposer';
import { useLimitedSelection } from '../../hooks/useLimitedSelection';
import { useShareableComparison } from '../../hooks/useShareableComparison';
import type { StackProps } from '../../navigation/routes';
import { getLabelErrorMessage } from '../../utils/format';

const DEFAULT_OWNER_LABEL = 'Me';

export function ComparisonImageScreen({ navigation, route }: StackProps<'ComparisonImage'>) {
  const { friendLabel, compatibility, privacyNotice } = useShareableComparison(
    route.params.friendId,
  );
  const selectedIds = useShareDraftSelector((draft) => draft.selectedIds);
  const storedLabel = useAppStateSelector(({ appState }) => appState.ownerLabel);
  const [typedLabel, setTypedLabel] = useState(storedLabel ?? '');
  const ownerLabel = cleanText(typedLabel) || DEFAULT_OWNER_LABEL;
  const errorMessage = getLabelErrorMessage(ownerLabel);

  const selectedPairs = useMemo(
    () => listPairs(compatibility).filter(({ id }) => selectedIds.has(id)),
    [compatibility, selectedIds],
  );
  const { limitedIds, needsConsent, limitMessageProps } = useLimitedSelection(
    selectedPairs,
    MAX_IMAGE_ITEM_COUNT,
  );
  const content = useMemo(
    () => createComparisonImageContent(compatibility, limitedIds, { ownerLabel, friendLabel }),
    [compatibility, friendLabel, limitedIds, ownerLabel],
  );
  const composer = useImageComposer(content);

  const header = (
    <ScreenHeader title="Share" onBack={navigation.goBack}>
      <StepLabel step={2} />
    </ScreenHeader>
  );

  if (needsConsent) {
    return (
      <Screen header={header}>
        <LimitMessage
          {...limitMessageProps}
          format="image"
          order="first"
          onBack={navigation.goBack}
        />
      </Screen>
    );
  }

  return (
    <ImageComposer {...composer} header={header} isDisabled={errorMessage !== undefined}>
      <TextField
        label="Your name"
        placeholder={DEFAULT_OWNER_LABEL}
        initialValue={typedLabel}
        errorMessage={errorMessage}
        onChangeText={setTypedLabel}
        returnKeyType="done"
      />
      {privacyNotice && <Notice icon="lock-closed" message={privacyNotice} />}
    </ImageComposer>
  );
}
