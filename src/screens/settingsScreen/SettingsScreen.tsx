import { MenuCard, MenuRow, ValueRow } from '../../components/cards/MenuRow';
import { Notice } from '../../components/layout/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { useAppContext } from '../../context/AppContext';
import { usePurchase } from '../../hooks/usePurchase';
import type { TabProps } from '../../navigation/routes';
import { formatCount } from '../../utils/format';
import { notifyFailure, notifySuccess } from '../../utils/notifications';
import { ClearDataRow } from './ClearDataRow';
import { PurchaseStatusCard } from './PurchaseStatusCard';

export function SettingsScreen({ navigation }: TabProps<'Settings'>) {
  const { services, invalidRecordCount } = useAppContext();
  const purchase = usePurchase(({ isUnlocked, message }) =>
    isUnlocked ? notifySuccess(message) : notifyFailure(message),
  );

  return (
    <Screen hasTabBar header={<ScreenHeader title="Settings" />}>
      <PurchaseStatusCard onUnlock={() => navigation.navigate('Purchase')} />
      <Section label="Purchase">
        <MenuCard>
          <MenuRow
            icon="refresh"
            label="Restore purchase"
            isBusy={purchase.isPending}
            onPress={() => purchase.run('restore')}
          />
        </MenuCard>
      </Section>
      <Section label="About">
        <MenuCard>
          <MenuRow
            icon="shield-checkmark-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <MenuRow
            icon="document-text-outline"
            label="Licenses"
            onPress={() => navigation.navigate('Licenses')}
          />
          <ValueRow
            icon="information-circle-outline"
            label="Version"
            value={services.system.appVersion}
          />
        </MenuCard>
      </Section>
      <Section label="Your data">
        <Notice
          icon="phone-portrait"
          message="Your catalog lives only on this phone. It isn't part of any cloud backup."
        />
        {invalidRecordCount > 0 && (
          <Notice
            isWarning
            icon="alert-circle"
            message={`${formatCount(invalidRecordCount, 'saved record')} couldn't be read. Nothing was deleted.`}
          />
        )}
      </Section>
      <MenuCard>
        <ClearDataRow />
      </MenuCard>
    </Screen>
  );
}
