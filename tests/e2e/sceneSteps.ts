import { createFileText } from '../helpers/catalogFiles';
import { chooseFile, createPhoto, getControl, getField, importFile } from './appActions';

// A step receives the page. A string or a pattern presses the button with that name.
export const waitForText = (text) => (page) => page.getByText(text).last().waitFor();
export const selectOption = (role, name) => (page) => getControl(page, name, role).click();
export const fillField = (name, text) => (page) => getField(page, name).fill(text);
export const importText = (fields) => (page) => importFile(page, createFileText(fields));
export const addPhoto = (name, role) => async (page) =>
  chooseFile(page, name, await createPhoto(page), role);
export const reloadPage = (page) => page.reload();

export const changeRecords =
  (methodName, ...values) =>
  (page) =>
    page.evaluate(
      ([name, parameters]) =>
        new Promise((resolve) => {
          indexedDB.open('tastecat-records').onsuccess = ({ target }) => {
            const transaction = target.result.transaction('records', 'readwrite');
            transaction.objectStore('records')[name](...parameters);
            transaction.oncomplete = () => resolve(undefined);
          };
        }),
      [methodName, values],
    );

export const runInPage = (script) => (page) => page.evaluate(script);

// The next three functions run in the page and hold it in a state that would otherwise pass.
export function stallImageEncoding() {
  HTMLCanvasElement.prototype.toBlob = () => {};
}

export function stallSlowPurchase() {
  const startTimer = window.setTimeout;
  window.setTimeout = (callback, delayMs) =>
    delayMs === 3_000 ? 0 : startTimer(callback, delayMs);
}

export function makeWritesThrow() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
}

/** Steps that launch a fresh install with `script` running before the app. */
export const relaunchWithScript = (script) => [
  waitForText('Sushi'),
  changeRecords('clear'),
  (page) => page.addInitScript(script),
  reloadPage,
];
