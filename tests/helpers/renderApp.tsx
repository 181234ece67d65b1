import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '../../App';
import { createTestServices } from './testDevice';

/** Longer than a card or screen transition and shorter than a toast. */
const SETTLE_DURATION_MS = 300;
const HIDDEN = { includeHiddenElements: true };

const findCaptureStage = () => screen.queryByTestId('capture-stage', HIDDEN);
const findHostElements = (root, type) => root.findAll((element) => element.type === type);

function getTextContent(element) {
  return element.children
    .map((child) => (typeof child === 'string' ? child : getTextContent(child)))
    .join('');
}

/** A fake image file holds the texts that its slice shows, one per line. */
function describeCapture() {
  return within(findCaptureStage()).getAllByText(/\w/, HIDDEN).map(getTextContent).join('\n');
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, effects and transitions. */
export async function settleApp() {
  await advanceTime(SETTLE_DURATION_MS / 2);
  await advanceTime(SETTLE_DURATION_MS / 2);
}

/** Plays the native side of each capture: every picture loads. */
export async function finishCaptures() {
  for (let stage = findCaptureStage(); stage; stage = findCaptureStage()) {
    await act(async () =>
      findHostElements(stage, 'Image').forEach((image) => image.props.onLoad()),
    );
    await settleApp();
  }
}

/** Launches the whole app on `device`, under fake timers, and returns its services. */
export async function launchApp(device, services = createTestServices(device)) {
  jest.useFakeTimers();
  device.describeCapture = describeCapture;
  render(<App services={services} />);
  await settleApp();
  await settleApp();
  return services;
}

export async function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

export function getControl(name, role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await settleApp();
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl(name);
}

/** Two presses with no render between them. */
export async function pressTwice(name) {
  const button = getControl(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function importFile(device, content) {
  device.pickedDocument = content;
  await pressButtons('Friends', 'Import file');
}

const ROW_LABEL = /, (Food|Film|Game|Music|Brand|Object|Place|Moment|Other), /;

/** The first name of each row on screen, in tree order. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}
