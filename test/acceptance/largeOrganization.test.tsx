import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { anOrganization, aPhone, see, tap, type } from '../support';

const copiesOf = (row, count, vary) =>
  Array.from({ length: count }, (_, index) => ({
    ...row,
    id: randomUUID(),
    ...vary(index),
  }));

/** With 5,000 facilities and 300 tasks. */
async function aLargeOrganization() {
  const org = await anOrganization();
  const phone = await aPhone({ signedInAs: org.caretaker });
  phone.link.answer('GET /sync', 200, {
    ...(await org.caretaker.api.get('/sync')),
    tasks: copiesOf(org.tasks.bulbs, 300, index => ({
      title: `Task ${index}`,
      sortOrder: index,
    })),
    facilities: [
      ...copiesOf(org.facility, 4999, index => ({
        name: `House ${index}`,
        nfcUid: String(index).padStart(14, '0'),
      })),
      org.facility,
    ],
  });
  phone.launch();
  return { org, phone };
}

/** React gives an element new props whenever it renders it again. */
async function renderedBy(action) {
  const elements = [
    ...screen.getAllByRole('checkbox'),
    ...screen.UNSAFE_getAllByType(FlatList),
  ];
  const before = elements.map(element => element.props);
  await action();
  return elements
    .filter((element, index) => element.props !== before[index])
    .map(({ props }) => props.accessibilityLabel ?? 'a list');
}

async function itsEditor() {
  const { org, phone } = await aLargeOrganization();
  await phone.scan(org.facility);
  await see('0 of 300');
}

test('the editor renders only about a screenful of its tasks', async () => {
  await itsEditor();

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
});

test('Facilities renders only about a screenful of its cards', async () => {
  await aLargeOrganization();

  await tap('Facilities');

  expect((await see(/^House \d+$/)).length).toBeLessThan(30);
});

test('a tick renders its own row, and neither another row nor a list', async () => {
  await itsEditor();

  expect(await renderedBy(() => tap('Task 3'))).toEqual(['Task 3']);
});

test('a keystroke renders its own row, and neither another row nor a list', async () => {
  await itsEditor();
  await tap('Add a comment on Task 3');

  expect(await renderedBy(() => type('Comment on Task 3', 'x'))).toEqual([
    'Task 3',
  ]);
});
