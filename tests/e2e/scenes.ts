import { expect } from '@playwright/test';

import { createFileItem, createFileText, createTwentyItems } from '../helpers/catalogFiles';
import { dragHorizontally, dropFile, getControl, pressButtons, unlockExport } from './appActions';
import {
  addPhoto,
  changeRecords,
  fillField,
  importText,
  makeWritesThrow,
  relaunchWithScript,
  reloadPage,
  runInPage,
  selectOption,
  stallImageEncoding,
  stallSlowPurchase,
  waitForText,
} from './sceneSteps';

const LONG_ENGLISH_NAME =
  'The smell of rain on warm pavement at the very end of a long summer day in town';
const LONG_CHINESE_NAME = '夏天傍晚雨后柏油路的味道'.repeat(7).slice(0, 80);
const LONG_LABEL = 'A friend whose name has forty characters';

async function likeAllStarters(page) {
  for (let index = 0; index < 50; index++) await pressButtons(page, 'Like');
}

async function selectFirstRows(page) {
  await pressButtons(page, 'Select entries');
  for (const name of [/^Sushi/, /^Rain/, /^Mahjong/])
    await getControl(page, name, 'checkbox').click();
}

const fillLongNames = [
  'Add entry',
  fillField('Chinese name', LONG_CHINESE_NAME),
  fillField('English name', LONG_ENGLISH_NAME),
];
const openMika = ['Friends', /^Mika/];
const openImageStep = ['Share', /^Continue/];
const openPurchase = [...openImageStep, selectOption('tab', 'Catalog file')];
const importLongNames = importText({
  ownerLabel: LONG_LABEL,
  items: [
    createFileItem(LONG_ENGLISH_NAME, 'like', { nameZh: LONG_CHINESE_NAME }),
    createFileItem(undefined, 'like', { nameZh: '榴莲𠮷🍣' }),
    ...createTwentyItems(),
  ],
  exportId: 'long-names',
});
const DEMO = 'seed=demo';

/** Every screen and state: its name, then the URL query and the steps that lead to it. */
export const SCENES = {
  onboarding: ['', waitForText('Sushi')],
  'onboarding-swipe': [
    '',
    'Like',
    (page) => expect(getControl(page, 'Like')).toBeEnabled(),
    (page) =>
      dragHorizontally(page, getControl(page, /^Horror/, 'group'), 90, { shouldRelease: false }),
  ],
  'onboarding-finished': ['', likeAllStarters],
  catalog: [DEMO, waitForText('Sushi')],
  'catalog-empty': ['seed=0', waitForText('No entries yet')],
  'catalog-no-matches': [DEMO, fillField('Search', 'zzz')],
  'catalog-categories': [DEMO, /^Category/],
  'catalog-long-names': [DEMO, ...fillLongNames, addPhoto('Choose photo'), 'Save'],
  batch: [DEMO, selectFirstRows],
  'batch-category': [DEMO, selectFirstRows, 'Category'],
  'batch-delete': [DEMO, selectFirstRows, 'Delete'],
  'batch-undo': [DEMO, selectFirstRows, 'Dislike', waitForText('Undo')],
  'entry-form': [
    DEMO,
    'Add entry',
    fillField('Chinese name', '榴莲'),
    fillField('English name', 'Durian'),
    selectOption('radio', 'Food'),
    selectOption('radio', 'Dislike'),
  ],
  'entry-form-errors': [`${DEMO}&permissions=denied`, 'Add entry', 'Take photo', 'Save'],
  'entry-form-edit': [
    DEMO,
    /^Sushi/,
    'Edit',
    addPhoto('Choose photo'),
    fillField('English name', 'Jazz'),
  ],
  'entry-form-discard': [DEMO, ...fillLongNames, 'Close'],
  'entry-detail': [DEMO, /^Sushi/],
  'entry-detail-long-names': [
    DEMO,
    ...fillLongNames,
    addPhoto('Choose photo'),
    'Save',
    /^The smell/,
  ],
  friends: [DEMO, 'Friends'],
  'friends-swipe': [
    DEMO,
    'Friends',
    (page) => dragHorizontally(page, getControl(page, /^Sam/), -120),
  ],
  'friends-empty': ['seed=0', 'Friends'],
  'import-prompt': ['', waitForText('Sushi'), (page) => dropFile(page, createFileText())],
  'import-replace': [
    'seed=0',
    importText({}),
    waitForText('Imported'),
    importText({ exportedAt: '2026-12-01T10:00:00Z' }),
  ],
  'import-rejected': ['seed=0', importText({ formatVersion: 2 })],
  'import-omissions': [
    'seed=0',
    importText({ items: [createFileItem('Tea', 'like', { photoBase64: '!' }), {}] }),
  ],
  'friend-catalog': [DEMO, ...openMika],
  'friend-catalog-long-names': [DEMO, importLongNames, /^A friend/],
  'friend-item-rating': [DEMO, importLongNames, /^A friend/, /^榴莲/],
  'friend-menu': [DEMO, ...openMika, 'More'],
  'friend-rename': [DEMO, ...openMika, 'More', 'Rename'],
  rate: [DEMO, ...openMika, 'Rate', 'Like'],
  'rate-long-names': [DEMO, importLongNames, /^A friend/, 'Rate'],
  'rate-long-reveal': [DEMO, importLongNames, /^A friend/, 'Rate', 'Like'],
  'rate-finished': [DEMO, 'Friends', /^Sam/, 'Rate', 'Like', 'Like', 'Skip', 'Dislike'],
  compare: [DEMO, ...openMika, 'Compare', selectOption('tab', /^Disagree/)],
  'compare-full-score': [
    DEMO,
    importLongNames,
    /^A friend/,
    'More',
    'This is my own catalog',
    'Add to my catalog',
    waitForText('added to your'),
    'Compare',
  ],
  'compare-no-score': [DEMO, 'Friends', /^Sam/, 'Compare'],
  'comparison-pick': [DEMO, ...openMika, 'Compare', 'Share as image'],
  'comparison-image': [DEMO, ...openMika, 'Compare', 'Share as image', /^Continue/],
  'share-pick': [DEMO, 'Share'],
  'share-nothing': ['seed=0', 'Share'],
  'share-image': [DEMO, ...openImageStep, fillField('Title (optional)', 'My taste, 2027')],
  'share-image-photo': [DEMO, ...openImageStep, addPhoto('Photo background', 'radio')],
  'share-limit': ['seed=600', ...openImageStep],
  'share-progress': [
    'seed=150',
    ...openImageStep,
    runInPage(stallImageEncoding),
    'Save to Photos',
    waitForText('0 of 2'),
  ],
  'share-parts': ['seed=150', ...openImageStep, 'Share', waitForText('Part 1')],
  'share-photos-denied': [`${DEMO}&permissions=denied`, ...openImageStep, 'Save to Photos'],
  'share-file': [DEMO, ...openImageStep, unlockExport, fillField(/^Your name/, 'Lin')],
  purchase: [DEMO, ...openPurchase],
  'purchase-offline': [`${DEMO}&purchase=offline`, ...openPurchase, 'Buy'],
  'purchase-waiting': [
    `${DEMO}&purchase=slow`,
    ...openPurchase,
    runInPage(stallSlowPurchase),
    /^Buy/,
  ],
  settings: [DEMO, 'Settings'],
  'settings-unlocked': [DEMO, 'Settings', 'Unlock', /^Buy for/, waitForText('For life')],
  'settings-clear': [DEMO, 'Settings', 'Clear all data'],
  privacy: [DEMO, 'Settings', 'Privacy'],
  licenses: [DEMO, 'Settings', 'Licenses'],
  'write-failed': [DEMO, /^Sushi/, runInPage(makeWritesThrow), selectOption('radio', 'Skip')],
  launch: [
    '',
    ...relaunchWithScript(() =>
      Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} }),
    ),
    (page) => page.getByLabel('Opening your catalog').waitFor(),
  ],
  'launch-failed': ['', ...relaunchWithScript(makeWritesThrow), waitForText('Retry')],
  'launch-newer-version': [
    DEMO,
    waitForText('Sushi'),
    changeRecords('put', '{"storageVersion":2}', 'appState'),
    reloadPage,
    waitForText('Update Tastecat'),
  ],
  'launch-records-lost': [
    DEMO,
    ...fillLongNames,
    addPhoto('Choose photo'),
    'Save',
    waitForText('Saved'),
    changeRecords('clear'),
    reloadPage,
    waitForText('Start over with'),
  ],
};

export async function openScene(page, name) {
  const [query, ...steps] = SCENES[name];
  await page.goto(`/?frame=none&${query}`);
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : pressButtons(page, step));
  }
}
