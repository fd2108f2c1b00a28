import { choicesAround, layOutLabels } from './labelLayout';

const VIEW = { width: 360, height: 180 };

const aLabel = (text, middle, angle = 0) => ({
  text,
  kind: 'street',
  middle,
  angle,
});
const textsPlaced = (labels, reserved = []) =>
  layOutLabels(
    labels.map(label => [label]),
    VIEW,
    reserved,
  ).map(({ text }) => text);

test('of two labels that would collide, the first is drawn', () => {
  const labels = [
    aLabel('Linden Street', [100, 90]),
    aLabel('Mill Lane', [140, 95]),
  ];
  expect(textsPlaced(labels)).toEqual(['Linden Street']);
});

test('a slanted label takes the room along its slant, and no more', () => {
  const slanted = aLabel('Linden Street', [100, 90], Math.PI / 4);
  const labels = [slanted, aLabel('8', [122, 112]), aLabel('9', [122, 68])];
  expect(textsPlaced(labels)).toEqual(['Linden Street', '9']);
});

test('a label that the edge would cut is left out', () => {
  expect(textsPlaced([aLabel('Linden Street', [20, 90])])).toEqual([]);
});

test('Japanese takes more room than as many Latin letters', () => {
  const labels = [
    aLabel('中央通り商店街', [35, 50]),
    aLabel('Oak Row', [35, 120]),
  ];
  expect(textsPlaced(labels)).toEqual(['Oak Row']);
});

test('a label steps aside for a reserved place', () => {
  const reserved = { left: 0, top: 0, right: 360, bottom: 90 };
  const choices = choicesAround(aLabel('8', [100, 90]), 10);
  expect(layOutLabels([choices], VIEW, [reserved])).toMatchObject([
    { middle: [100, 100] },
  ]);
});
