// Keyboards differ in the capitals, accents and apostrophes that they put in.
const asTyped = new Intl.Collator('en', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

export function isSameName(a: string, b: string): boolean {
  return asTyped.compare(a, b) === 0;
}
