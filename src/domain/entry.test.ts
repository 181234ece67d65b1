import { cleanNames, getPrimaryName, getSecondaryName, validateNames } from './entry';

describe('cleanNames', () => {
  it('trims ideographic spaces', () => {
    expect(cleanNames({ nameZh: '\u3000寿司\u3000' }).nameZh).toBe('寿司');
  });

  it('makes a blank name absent', () => {
    expect(cleanNames({ nameEn: ' \t' }).nameEn).toBeUndefined();
  });

  it('replaces a pasted line break with a space', () => {
    expect(cleanNames({ nameEn: 'Hot\r\npot' }).nameEn).toBe('Hot pot');
  });
});

describe('validateNames', () => {
  it('requires at least one name', () => {
    expect(validateNames({})).toEqual({ nameEn: 'missing' });
  });

  it('accepts 80 code points of two UTF-16 units each', () => {
    expect(validateNames({ nameZh: '𠮷'.repeat(80) })).toBeNull();
  });

  it('reports the name that has 81 code points', () => {
    expect(validateNames({ nameZh: '寿'.repeat(81), nameEn: 'Sushi' })).toEqual({
      nameZh: 'tooLong',
    });
  });
});

it.each([
  [{ nameZh: '寿司', nameEn: 'Sushi' }, ['Sushi', '寿司']],
  [{ nameZh: '寿司' }, ['寿司', undefined]],
  [{ nameEn: 'Sushi' }, ['Sushi', undefined]],
])('displays %j as the lines %j', (names, expectedLines) => {
  expect([getPrimaryName(names), getSecondaryName(names)]).toEqual(expectedLines);
});
