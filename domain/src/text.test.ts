import { expect, test } from 'vitest';
import { requiredText } from './text';

const note = requiredText('the note', 20);

test('text is trimmed', () => {
  expect(note.parse('  Bulb \n')).toBe('Bulb');
});

test('control characters are dropped, but not line breaks and tabs', () => {
  expect(note.parse('a\u0000b\r\nc\td\u0007')).toBe('ab\nc\td');
});

test('half an emoji is dropped and a whole one is kept', () => {
  expect(note.parse('💡\uD83D')).toBe('💡');
});

test('text that holds only spaces counts as missing', () => {
  expect(() => note.parse(' \u0000 ')).toThrow('Enter the note.');
});
