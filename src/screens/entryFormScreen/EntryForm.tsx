import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { CategoryPicker } from '../../components/inputs/CategoryPicker';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { VerdictPicker } from '../../components/inputs/VerdictPicker';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { useServices } from '../../context/AppContext';
import { getPrimaryName, type Category } from '../../domain/entry';
import { useDeleteEntries } from '../../hooks/useDeleteEntries';
import { useDialogs } from '../../hooks/useDialogs';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import type { StackProps } from '../../navigation/routes';
import { notifySuccess } from '../../utils/notifications';
import { NameFields } from './NameFields';
import { PhotoField } from './PhotoField';
import { useEntryForm, type EntryDefaults } from './useEntryForm';
import { useFormPhoto } from './useFormPhoto';

type FormAction = 'save' | 'saveAndAddAnother' | 'delete';

interface EntryFormProps extends Pick<StackProps<'EntryForm'>, 'navigation'> {
  entryId: string;
  defaults: EntryDefaults;
  onAddAnother: (category: Category) => void;
}

export function EntryForm({ navigation, entryId, defaults, onAddAnother }: EntryFormProps) {
  const { haptics } = useServices();
  const { requestConfirmation } = useDialogs();
  const confirmAndDelete = useDeleteEntries();
  const { values, updateValues, ...form } = useEntryForm(entryId, defaults);
  const photo = useFormPhoto({
    entryId,
    values,
    isRecoveredDraft: form.isRecoveredDraft,
    onPhotoStored: (photoPath) => updateValues({ photoPath }),
  });
  const isFinishedRef = useRef(false);

  const submission = useExclusiveMutation(async (action: FormAction) => {
    if (isFinishedRef.current) return;
    const isDone = await (action === 'delete' ? confirmAndDelete([entryId]) : form.submitForm());
    if (!isDone) return;
    isFinishedRef.current = true;
    await photo.releaseDraft();
    if (action !== 'delete') notifySuccess(`Saved ${getPrimaryName(form.names)}`);
    if (action === 'saveAndAddAnother') onAddAnother(values.category);
    else navigation.popTo('Tabs', { screen: 'Catalog' });
  });

  async function confirmLeaving(): Promise<boolean> {
    if (isFinishedRef.current) return true;
    // The form closes only after its write has settled.
    if (submission.isPending) return false;
    const canLeave =
      !form.hasChanges ||
      (await requestConfirmation({
        illustration: 'confirmation',
        title: 'Discard your changes?',
        message: "They haven't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) await photo.releaseDraft();
    return canLeave;
  }

  const leaving = useExclusiveMutation(async (action: NavigationAction) => {
    if (await confirmLeaving()) navigation.dispatch(action);
  });
  usePreventRemove(true, ({ data }) => leaving.run(data.action));

  const footer = (
    <ButtonRow>
      <PillButton
        variant={form.isEditing ? 'secondaryDanger' : 'secondary'}
        label={form.isEditing ? 'Delete' : 'Save and add another'}
        isDisabled={photo.isPending}
        onPress={() => submission.run(form.isEditing ? 'delete' : 'saveAndAddAnother')}
        className="grow"
      />
      <PillButton
        label="Save"
        isDisabled={photo.isPending}
        onPress={() => submission.run('save')}
        className="grow-[4]"
      />
    </ButtonRow>
  );

  const title = form.isEditing ? 'Edit entry' : 'New entry';
  return (
    <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />} footer={footer}>
      <PhotoField
        subject={{ ...values, ...form.names }}
        isBusy={photo.isPending}
        deniedSource={photo.deniedSource}
        onAdd={photo.addPhoto}
        onRemove={() => updateValues({ photoPath: undefined })}
      />
      <NameFields
        values={values}
        errors={form.nameErrors}
        submitCount={form.submitCount}
        duplicateEntry={form.duplicateEntry}
        onChange={updateValues}
      />
      <Section label="Category">
        <CategoryPicker
          value={values.category}
          onChange={(category) => updateValues({ category })}
        />
      </Section>
      <Section label="Verdict">
        <VerdictPicker
          value={values.verdict}
          onChange={(verdict) => {
            haptics.playSelection();
            updateValues({ verdict });
          }}
        />
      </Section>
      <SwitchRow
        label="Private"
        details={{ icon: 'lock-closed', description: 'Never in an image or a file' }}
        isOn={values.isPrivate}
        onChange={(isPrivate) => updateValues({ isPrivate })}
      />
    </Screen>
  );
}
