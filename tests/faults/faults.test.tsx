import { screen } from '@testing-library/react-native';

import { openStorage } from '../../src/services/storage/openStorage';
import { launchApp, pressButtons, settleApp } from '../helpers/renderApp';
import { createTestServices } from '../helpers/testDevice';
import { createFaultInjector } from './faultInjector';
import { FAULT_SCENARIOS } from './faultScenarios';

const isFailureShown = () =>
  screen.queryAllByText(/wasn't saved|couldn't|can't be read/).length > 0;

/**
 * What the next launch loads, with each photo's bytes in place of its path. A missing or partial
 * photo, a duplicated starter entry or an unreferenced file therefore changes the result.
 */
async function loadAfterRestart(device) {
  const { snapshot } = await openStorage(createTestServices(device));
  const readPhoto = (path) => path && (device.photos.get(path)?.toString() ?? 'MISSING');
  const describeSubject = ({ nameEn, verdict, photoPath }) =>
    `${nameEn} ${verdict} ${readPhoto(photoPath)}`;
  const draftPhotoPath = snapshot.entryDraft?.values.photoPath;
  const subjects = [...snapshot.entries, ...snapshot.friends.flatMap(({ items }) => items)];
  const referencedPaths = [draftPhotoPath, ...subjects.map(({ photoPath }) => photoPath)];
  return {
    entries: snapshot.entries.map(describeSubject).sort(),
    friends: snapshot.friends
      .map(({ record, items }) =>
        JSON.stringify([record.label, record.myVerdicts, items.map(describeSubject)]),
      )
      .sort(),
    isOnboardingDone: snapshot.appState.onboardingDone,
    invalidRecordCount: snapshot.invalidRecordCount,
    isDraftPhotoBroken: /MISSING|partial/.test(readPhoto(draftPhotoPath)),
    unreferencedPhotos: [...device.photos.keys()].filter((path) => !referencedPaths.includes(path)),
  };
}

async function runScenario(scenario, faultKind, faultIndex) {
  const device = scenario.createDevice();
  const services = createTestServices(device);
  const injector = createFaultInjector(device, services, faultKind, faultIndex);
  injector.isArmed = !scenario.prepare;
  await launchApp(device, services);
  await scenario.prepare?.();

  injector.isArmed = true;
  for (const name of scenario.buttonNames) {
    if (isFailureShown() || !screen.queryByRole('button', { name, disabled: false })) break;
    await pressButtons(name);
  }
  await settleApp();
  const isConfirmed = screen.queryByText(scenario.confirmation) !== null;
  const hasFailureMessage = isFailureShown();
  screen.unmount();

  const { operationNames } = injector;
  return { operationNames, isConfirmed, hasFailureMessage, state: await loadAfterRestart(device) };
}

describe.each(Object.entries(FAULT_SCENARIOS))('%s', (_name, scenario) => {
  let stateBefore;
  let cleanRun;

  beforeAll(async () => {
    stateBefore = await loadAfterRestart(scenario.createDevice());
    cleanRun = await runScenario(scenario, 'failure', Infinity);
  });

  it('is confirmed without a fault', () => {
    expect(cleanRun).toMatchObject({ isConfirmed: true, hasFailureMessage: false });
    expect(JSON.stringify(cleanRun.state)).not.toMatch(/MISSING|partial/);
  });

  it.each(['failure', 'fullDisk', 'kill'])(
    'is all or nothing after a %s at any operation',
    async (faultKind) => {
      expect(cleanRun.operationNames).not.toEqual([]);

      for (const [faultIndex, operationName] of cleanRun.operationNames.entries()) {
        const { isConfirmed, hasFailureMessage, state } = await runScenario(
          scenario,
          faultKind,
          faultIndex,
        );

        const fault = `${faultIndex}: ${operationName}`;
        const allowedStates = isConfirmed ? [cleanRun.state] : [stateBefore, cleanRun.state];
        expect(allowedStates.map((allowed) => ({ fault, ...allowed }))).toContainEqual({
          fault,
          ...state,
        });
        const isOwnerInformed = isConfirmed || hasFailureMessage || faultKind === 'kill';
        expect({ fault, isOwnerInformed }).toEqual({ fault, isOwnerInformed: true });
      }
    },
  );
});
