// Jest normally ignores `className`. These tests compile the classes as Metro does for a phone and
// resolve them with NativeWind's native runtime, which differs from a browser's CSS.
import { readdirSync, readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { render } from 'nativewind/test';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../src/constants/colors';
import tailwindConfig from '../tailwind.config';
import { createDevice, createEntries, createItems, createTestFriend } from './helpers/factories';
import { getControl, launchApp, pressButtons } from './helpers/renderApp';

const SOURCE_TEXT = readdirSync('src', { recursive: true })
  .filter((path) => /(?<!\.test)\.tsx$/.test(path))
  .map((path) => readFileSync(`src/${path}`, 'utf8'))
  .join(' ');

/** NativeWind's `render` compiles the classes that it finds in the element's `className`. */
const ClassSource = () => null;

async function launchStyledApp(colorScheme = 'light') {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  const device = createDevice({
    entries: createEntries(5),
    friends: [createTestFriend(createItems(8))],
  });
  jest.useRealTimers();
  await render(<ClassSource className={SOURCE_TEXT} />, {
    config: { theme: tailwindConfig.theme },
  });
  await launchApp(device);
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('resolves the %s palette on a row', async (colorScheme, colors) => {
  await launchStyledApp(colorScheme);

  expect(getControl(/^Item 1/)).toHaveStyle({
    backgroundColor: colors.surface,
    borderBottomColor: colors.accent,
    borderBottomWidth: 3.5,
  });
});

it('merges a text class with an inline style', async () => {
  await launchStyledApp();

  expect(screen.getByRole('heading', { name: 'Catalog' })).toHaveStyle({
    fontSize: 30,
    color: lightColors.textPrimary,
  });
});

it('dims a pressed control', async () => {
  await launchStyledApp();

  fireEvent(getControl('Add entry'), 'pressIn');

  expect(StyleSheet.flatten(getControl('Add entry').props.style).opacity).toBeCloseTo(0.7);
});

it('keeps a text field mounted when its class changes on focus', async () => {
  await launchStyledApp();
  await pressButtons('Add entry');
  const field = screen.getByLabelText('English name');

  fireEvent(field, 'focus');

  expect(field).toBeOnTheScreen();
  expect(field).toHaveStyle({ borderColor: lightColors.primary });
});

it.each([
  [['Select entries', 'Select all', 'Delete']],
  [[/^Item 1/, 'Edit']],
  [['Friends', /^Mika/, 'Compare', 'Share as image', /^Continue/]],
  [['Friends', /^Mika/, 'Rate', 'Like']],
  [['Share', /^Continue/, 'Share']],
  [['Settings', 'Unlock']],
])('leaves no class or color unresolved after %p', async (buttonNames) => {
  await launchStyledApp();

  await pressButtons(...buttonNames);

  const hostElements = screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const unresolvedValues = hostElements.flatMap(({ props }) => [
    props.className,
    ...Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(([name, value]) => /color$/i.test(name) && typeof value === 'object')
      .map(([name]) => name),
  ]);
  expect(unresolvedValues.filter(Boolean)).toEqual([]);
});
