import { TextCard } from '../../components/cards/TextCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { StackProps } from '../../navigation/routes';
import { LICENSE_NOTICES } from './licenseNotices';

export function LicensesScreen({ navigation }: StackProps<'Licenses'>) {
  return (
    <Screen header={<ScreenHeader title="Licenses" onBack={navigation.goBack} />}>
      {LICENSE_NOTICES.map((notice) => (
        <TextCard key={notice.title} {...notice} />
      ))}
    </Screen>
  );
}
