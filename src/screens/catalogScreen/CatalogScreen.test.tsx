import { act, screen } from '@testing-library/react-native';

import { createDevice, createEntries, createEntry } from '../../../tests/helpers/factories';
import {
  getControl,
  getRowNames,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '../../../tests/helpers/renderApp';
import * as subjectRowModule from '../../components/lists/SubjectRow';

describe('with entries', () => {
  beforeEach(async () => {
    const entries = [
      createEntry('Sushi', 'like', { nameZh: '寿司' }),
      createEntry('Opera', 'dislike', { category: 'music' }),
      createEntry('Karaoke', 'like', { category: 'music', isPrivate: true }),
      createEntry('Chess', 'skip'),
      createEntry('Tea', 'unrated'),
    ];
    await launchApp(createDevice({ entries }));
  });

  it.each([
    ['All', ['Chess', 'Karaoke', 'Opera', 'Sushi', 'Tea']],
    ['Like', ['Karaoke', 'Sushi']],
    ['Dislike', ['Opera']],
    ['Unrated', ['Tea']],
    ['Skipped', ['Chess']],
    ['Private', ['Karaoke']],
  ])('filters by %s', async (filter, expectedNames) => {
    await pressControl(filter, 'radio');

    expect(getRowNames().sort()).toEqual(expectedNames);
  });

  it('counts the whole catalog, private entries included, under any filter', async () => {
    await pressControl('Dislike', 'radio');

    expect(screen.getByLabelText('Likes: 2')).toBeOnTheScreen();
  });

  it('searches by pinyin', async () => {
    await typeText('Search', 'shou si');

    expect(getRowNames()).toEqual(['Sushi']);
  });

  it('switches the sort order to Name', async () => {
    await pressButtons('Sort: Newest');

    const { data } = screen.UNSAFE_root.findAll((element) => element.props.keyExtractor)[0].props;
    expect(data.map(({ nameEn }) => nameEn)).toEqual(['Chess', 'Karaoke', 'Opera', 'Sushi', 'Tea']);
  });

  it('lists the like and dislike counts of each category in the sheet', async () => {
    await pressButtons('Category: All categories');

    expect(getControl('Music, 1 like · 1 dislike', 'radio')).toBeOnTheScreen();
  });

  it('filters by the category chosen in the sheet', async () => {
    await pressButtons('Category: All categories');
    await pressControl(/^Music/, 'radio');

    expect(getRowNames().sort()).toEqual(['Karaoke', 'Opera']);
  });

  it('hides the list from screen readers while the sheet is open', async () => {
    await pressButtons('Category: All categories');

    expect(getRowNames()).toEqual([]);
  });

  it('offers to show everything when nothing matches', async () => {
    await typeText('Search', 'zzz');

    await pressButtons('Show everything');

    expect(screen.getByText('5 entries')).toBeOnTheScreen();
  });
});

it('shows the empty state without entries', async () => {
  await launchApp(createDevice());

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('replaces a missing photo file with the illustration', async () => {
  await launchApp(
    createDevice({ entries: [createEntry('Tea', 'like', { photoPath: 'photos/a.jpg' })] }),
  );

  act(() =>
    screen.getByLabelText('Photo of Tea').props.onError({ nativeEvent: { error: 'Not found' } }),
  );

  expect(screen.queryByLabelText('Photo of Tea')).toBeNull();
});

describe('at 10,000 entries', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(createDevice({ entries: createEntries(10_000) }));
  });

  it('mounts at most 40 rows', () => {
    expect(getRowNames().length).toBeLessThanOrEqual(40);
  });

  it('re-renders one row for a verdict change', async () => {
    const renderRow = jest.spyOn(subjectRowModule, 'SubjectRow');
    await pressButtons(/^Item 2,/);
    renderRow.mockClear();

    await pressControl('Dislike', 'radio');

    expect(renderRow.mock.calls.map(([props]) => props.subject.nameEn)).toEqual(['Item 2']);
  });

  it('passes under 1 KB to storage for a verdict change', async () => {
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    await pressButtons(/^Item 2,/);

    await pressControl('Dislike', 'radio');

    expect(JSON.stringify(multiSet.mock.calls)).toMatch(/^.{100,1000}$/);
  });
});
