import logo from '../../assets/logo.png';
import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { RatingCardStack } from '../../components/cards/RatingCardStack';
import { RatingProgress } from '../../components/cards/RatingProgress';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateMessage } from '../../components/layout/StateMessage';
import { AppText } from '../../components/theme/AppText';
import { Illustration } from '../../components/theme/Illustration';
import { useAppStateSelector, useCatalogSelector, useServices } from '../../context/AppContext';
import type { Entry, Rating } from '../../domain/entry';
import { countOpinions } from '../../domain/statistics';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { formatOpinionCounts } from '../../utils/format';

export function OnboardingScreen() {
  const { haptics } = useServices();
  const getPhotoUri = useGetPhotoUri();
  const { catalog, updateEntries } = useCatalogSelector((state) => state);
  const updateAppState = useAppStateSelector((state) => state.updateAppState);

  const starters = catalog.items.filter(({ source }) => source === 'starter');
  const remainingEntries = starters.filter(({ verdict }) => verdict === 'unrated');
  // Cards are rated in order, so Undo also works after a restart.
  const lastRatedEntry = starters.filter(({ verdict }) => verdict !== 'unrated').at(-1);

  const finishOnboarding = () => void updateAppState({ onboardingDone: true });

  function rateEntry(entry: Entry, verdict: Rating): void {
    haptics.playSelection();
    void updateEntries([entry.id], { verdict });
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Tastecat" leading={<Illustration source={logo} size={36} />}>
          {remainingEntries.length > 0 && (
            <TextButton label="Finish later" onPress={finishOnboarding} />
          )}
        </ScreenHeader>
      }
    >
      {remainingEntries.length > 0 ? (
        <>
          <RatingProgress remainingCount={remainingEntries.length} totalCount={starters.length}>
            <AppText isBold size="subheading">
              Like it or not?
            </AppText>
          </RatingProgress>
          <RatingCardStack items={remainingEntries} getPhotoUri={getPhotoUri} onRate={rateEntry} />
        </>
      ) : (
        <StateMessage
          illustration="success"
          title="That's a great start"
          message={`${formatOpinionCounts(countOpinions(starters))}. Now add the things only you would think of.`}
        >
          <PillButton label="Open my catalog" onPress={finishOnboarding} />
        </StateMessage>
      )}
      <TextButton
        icon="arrow-undo"
        label="Undo"
        size="caption"
        color="textMuted"
        isDisabled={!lastRatedEntry}
        onPress={() =>
          lastRatedEntry && void updateEntries([lastRatedEntry.id], { verdict: 'unrated' })
        }
      />
    </Screen>
  );
}
