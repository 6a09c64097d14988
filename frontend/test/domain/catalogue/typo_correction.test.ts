import fc from 'fast-check';

import { listCorrections } from '@/domain/catalogue/typo_correction';

const TYPOS = {
  insertion: (word, index) => `${word.slice(0, index)}0${word.slice(index)}`,
  deletion: (word, index) => word.slice(0, index) + word.slice(index + 1),
  substitution: (word, index) => `${word.slice(0, index)}0${word.slice(index + 1)}`,
  transposition: (word, index) =>
    word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
};

describe('listCorrections', () => {
  it.each(Object.keys(TYPOS))('undoes any one %s', (typoName) => {
    const words = fc.shuffledSubarray([...'abcdefghij'], { minLength: 5 }).map((x) => x.join(''));
    const property = fc.property(words, fc.nat(), (word, position) => {
      const mistypedWord = TYPOS[typoName](word, position % (word.length - 1));

      expect(listCorrections(mistypedWord, `| ${word} |`)).toEqual([word]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('does not undo two typos', () => {
    expect(listCorrections('pryoryx', '| priorix |')).toEqual([]);
  });

  it('does not correct an abbreviation of three letters', () => {
    expect(listCorrections('opv', '| ipv |')).toEqual([]);
  });
});
