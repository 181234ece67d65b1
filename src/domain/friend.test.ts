import { createItem, createTestFriend } from '../../tests/helpers/factories';
import { carryOverRatings } from './friend';

it('carries ratings over by matchKey, not by index', () => {
  const previous = createTestFriend([createItem('Tea'), createItem('Jazz')], {
    myVerdicts: { 0: 'like', 1: 'skip' },
  });
  const incoming = createTestFriend([createItem('Rain'), createItem('JAZZ'), createItem('Tea')]);

  expect(carryOverRatings(previous, incoming).record.myVerdicts).toEqual({ 1: 'skip', 2: 'like' });
});

it('leaves an unrated item unrated when another item has its matchKey', () => {
  const items = ['夜', '良夜'].map((nameZh) => createItem('The Night', 'like', { nameZh }));
  const previous = createTestFriend(items, { myVerdicts: { 0: 'like' } });

  expect(carryOverRatings(previous, createTestFriend(items)).record.myVerdicts).toEqual({
    0: 'like',
  });
});
