import { createEntry } from '../../tests/helpers/factories';
import { createCatalog } from './catalog';
import { assignExistingEntries } from './catalogMerge';

const createNight = (nameZh) => ({ nameZh, nameEn: 'The Night', category: 'film' });

it('assigns an entry to the subject that matches it best, whatever the order', () => {
  const entry = createEntry('The Night', 'like', createNight('良夜'));

  const assignments = assignExistingEntries(
    createCatalog([entry]),
    ['夜', '良夜'].map(createNight),
  );

  expect(assignments).toEqual([undefined, entry]);
});

it('assigns an entry to only one of two identical subjects', () => {
  const entry = createEntry('The Night', 'like', createNight('夜'));

  const assignments = assignExistingEntries(createCatalog([entry]), ['夜', '夜'].map(createNight));

  expect(assignments).toEqual([entry, undefined]);
});
