import { createOptimisticCommit } from './optimisticState';
import { createWriteQueue } from './writeQueue';

function createListState() {
  const list = { visible: [], writes: [], errors: [] };
  const writeQueue = createWriteQueue((error) => list.errors.push(error));
  const commitMutation = createOptimisticCommit([], writeQueue, (state) => (list.visible = state));
  list.appendValue = (value, waitForDisk = async () => {}) =>
    commitMutation((previous) => {
      const state = [...previous, value];
      return { state, persist: () => waitForDisk().then(() => list.writes.push(state)) };
    });
  return list;
}

const failWrite = () => Promise.reject(new Error('disk full'));

it('publishes a change before its write finishes', () => {
  const list = createListState();

  list.appendValue('a');

  expect(list).toMatchObject({ visible: ['a'], writes: [] });
});

it('runs a fast write after a slow one that was committed first', async () => {
  const list = createListState();

  list.appendValue('a', () => new Promise((resolve) => setImmediate(resolve)));
  await list.appendValue('b');

  expect(list.writes).toEqual([['a'], ['a', 'b']]);
});

it('restores the previous state and reports a failed write', async () => {
  const list = createListState();

  const isSaved = await list.appendValue('a', failWrite);

  expect({ isSaved, ...list }).toMatchObject({
    isSaved: false,
    visible: [],
    errors: [{ message: 'disk full' }],
  });
});

it('keeps a failed change out of the write behind it', async () => {
  const list = createListState();

  list.appendValue('a', failWrite);
  await list.appendValue('b');

  expect(list).toMatchObject({ visible: ['b'], writes: [['b']] });
});
