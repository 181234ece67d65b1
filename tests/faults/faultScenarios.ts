import { createFileItem, createFileText } from '../helpers/catalogFiles';
import { createDevice, createEntry, createItem, createTestFriend } from '../helpers/factories';
import { createPhotoBytes } from '../helpers/inMemoryFiles';
import { pressButtons, typeText } from '../helpers/renderApp';
import { createTestDevice } from '../helpers/testDevice';

const photoBase64 = createPhotoBytes('imported').toString('base64');
const FILE_ITEMS = ['Rain', 'Jazz'].map((name) => createFileItem(name, 'like', { photoBase64 }));

function createUsedDevice(fields = {}) {
  const entries = ['Sushi', 'Tea'].map((name) =>
    createEntry(name, 'like', { photoPath: `photos/entry-${name}.jpg` }),
  );
  const items = [createItem('Jazz', 'like', { photoPath: 'photos/friend-jazz.jpg' })];
  const friends = [createTestFriend(items, { myVerdicts: { 0: 'dislike' } })];
  return createDevice({ entries, friends, pickedPhoto: createPhotoBytes('picked'), ...fields });
}

const selectAllEntries = () => pressButtons('Select entries', 'Select all');

/**
 * `prepare` runs without faults. `buttonNames` are pressed under the fault, until one is missing or
 * a failure is shown. `confirmation` is the text that tells the owner the change is saved.
 * Without `prepare`, the fault applies to the launch itself.
 */
export const FAULT_SCENARIOS = {
  seeding: { createDevice: createTestDevice, buttonNames: [], confirmation: '1 of 50' },
  'saving with a photo': {
    createDevice: createUsedDevice,
    prepare: () => pressButtons('Add entry').then(() => typeText('English name', 'Durian')),
    buttonNames: ['Take photo', 'Save'],
    confirmation: '3 entries',
  },
  'replacing a photo': {
    createDevice: createUsedDevice,
    prepare: () => pressButtons(/^Sushi/, 'Edit'),
    buttonNames: ['Choose photo', 'Save'],
    confirmation: 'Saved Sushi',
  },
  'a batch edit': {
    createDevice: createUsedDevice,
    prepare: selectAllEntries,
    buttonNames: ['Dislike'],
    confirmation: '2 entries set to Dislike',
  },
  'a batch delete': {
    createDevice: createUsedDevice,
    prepare: selectAllEntries,
    buttonNames: ['Delete', 'Delete 2 entries'],
    confirmation: '2 entries deleted',
  },
  'an import': {
    createDevice: () =>
      createUsedDevice({
        pickedDocument: createFileText({ exportId: 'new', ownerLabel: 'Sam', items: FILE_ITEMS }),
      }),
    prepare: () => pressButtons('Friends'),
    buttonNames: ['Import file'],
    confirmation: 'Imported 2 items from Sam',
  },
  'a replacement': {
    createDevice: () => createUsedDevice({ pickedDocument: createFileText({ items: FILE_ITEMS }) }),
    prepare: () => pressButtons('Friends'),
    buttonNames: ['Import file', 'Replace'],
    confirmation: 'Imported 2 items from Mika',
  },
  'merging an own catalog': {
    createDevice: createUsedDevice,
    prepare: () => pressButtons('Friends', /^Mika/, 'More', 'This is my own catalog'),
    buttonNames: ['Add to my catalog'],
    confirmation: '1 item added to your catalog',
  },
  'Clear all data': {
    createDevice: createUsedDevice,
    prepare: () =>
      pressButtons('Settings', 'Clear all data').then(() => typeText(/^Type DELETE/, 'DELETE')),
    buttonNames: ['Delete everything'],
    confirmation: '1 of 50',
  },
};
