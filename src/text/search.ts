// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

function toPlainLetters(letters: string): string {
  return letters
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’]/g, letter => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Text without case and accents. ASCII skips `normalize`, which on Android calls into Java. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/[^ -~]+/g, toPlainLetters);
}

/** Tests folded text for every word of the query, in any order. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(/[\s,]+/);
  return foldedText => words.every(word => foldedText.includes(word));
}
