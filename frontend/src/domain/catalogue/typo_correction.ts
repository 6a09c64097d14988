const MIN_CORRECTED_LENGTH = 4;

/**
 * Returns the length of the prefix of `candidate` that `word` equals after at most one insertion,
 * deletion, substitution or transposition, or 0 when there is no such prefix.
 */
function getCorrectedLength(word: string, candidate: string): number {
  let index = 0;
  while (index < word.length && word[index] === candidate[index]) index += 1;

  const remainder = word.slice(index + 1);
  if (candidate.startsWith(word.slice(index), index + 1)) return word.length + 1;
  if (index < candidate.length && candidate.startsWith(remainder, index + 1)) return word.length;
  const isTransposed = word[index] === candidate[index + 1] && word[index + 1] === candidate[index];
  if (isTransposed && candidate.startsWith(word.slice(index + 2), index + 2)) return word.length;
  return candidate.startsWith(remainder, index) ? word.length - 1 : 0;
}

/**
 * Returns the distinct words of `text` that contain the start or the end of `word`. One edit cannot
 * change both, so no other word can be a correction.
 */
function listCandidates(word: string, text: string): Set<string> {
  const fragmentLength = Math.floor((word.length - 1) / 2);
  const candidates = new Set<string>();
  for (const fragment of [` ${word.slice(0, fragmentLength)}`, word.slice(-fragmentLength)]) {
    let index = text.indexOf(fragment);
    while (index !== -1) {
      const wordEnd = text.indexOf(' ', index + 1);
      if (wordEnd === -1) break;
      candidates.add(text.slice(text.lastIndexOf(' ', index) + 1, wordEnd));
      index = text.indexOf(fragment, wordEnd);
    }
  }
  return candidates;
}

/**
 * Returns the words and word prefixes in `text` that are one typo away from `word`: whole words first,
 * each group in the order of `text`. Every word of `text` is enclosed in spaces.
 */
export function listCorrections(word: string, text: string): string[] {
  if (word.length < MIN_CORRECTED_LENGTH) return [];
  const wholeWords: string[] = [];
  const prefixes: string[] = [];
  for (const candidate of listCandidates(word, text)) {
    const correctedLength = getCorrectedLength(word, candidate);
    if (correctedLength === candidate.length) wholeWords.push(candidate);
    else if (correctedLength > 0) prefixes.push(candidate.slice(0, correctedLength));
  }
  return [...new Set([...wholeWords, ...prefixes])].filter((correction) => correction !== word);
}
