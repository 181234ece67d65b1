import { TextCard, type TextCardProps } from '../../components/cards/TextCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { StackProps } from '../../navigation/routes';

// docs/privacy.md is the published policy. Change both together.
const TOPICS: TextCardProps[] = [
  {
    icon: 'shield-checkmark',
    title: 'Nothing is collected',
    body: 'Tastecat has no account, server, ads or analytics. It goes online only to talk to the App Store or Google Play about your purchase.',
  },
  {
    icon: 'phone-portrait',
    title: 'Only on this phone',
    body: "Your entries, photos and friends' catalogs are in no cloud backup. Deleting the app, or losing the phone, deletes them.",
  },
  {
    icon: 'lock-closed',
    title: 'You choose what leaves',
    body: 'An image or a file holds only the entries you pick. Private entries never appear in one, and never count toward a shared score. Photos carry no location or camera details.',
  },
  {
    icon: 'document',
    title: 'A file is no full backup',
    body: 'Private, skipped and unrated entries stay behind. To bring the rest to a new phone, import your file there and choose "This is my own catalog".',
  },
];

export function PrivacyScreen({ navigation }: StackProps<'Privacy'>) {
  return (
    <Screen header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}>
      {TOPICS.map((topic) => (
        <TextCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
