import { screen } from '@testing-library/react-native';
import {
  aPhoneOf,
  aSentReport,
  anOrganization,
  catalogOf,
  see,
  signAndSubmit,
  tap,
  untilReportsArrive,
} from '../support';
import {
  addConsumable,
  anEditorWithATick,
  anOpenEditor,
  BULBS,
  comment,
  HEDGE,
  plan,
  task,
} from './editorSteps';

async function aFullReport() {
  const opened = await anEditorWithATick();
  await comment(BULBS, 'Second floor');
  await tap('Test emergency lighting');
  await comment('Test emergency lighting', 'All lit');
  await addConsumable('Bulb', '3');
  await plan(HEDGE, 'By the bins');
  await signAndSubmit({ signer: 'Manager' });
  await see('Synced');
  return opened;
}

describe('a full report', () => {
  test('reaches the server as it was signed', async () => {
    const { org } = await aFullReport();

    expect(await untilReportsArrive(org)).toMatchObject([
      {
        userName: 'Mara Keller',
        tagUid: org.facility.nfcUid,
        presence: { verdict: 'onSite' },
        entries: [
          { title: BULBS, done: true, comment: 'Second floor' },
          { title: 'Test emergency lighting', done: true, comment: 'All lit' },
        ],
        consumables: [{ name: 'Bulb', quantity: 3, unit: 'pcs' }],
        plannedTasks: [{ title: HEDGE, note: 'By the bins' }],
        signature: { signerType: 'manager', signerName: 'Jonas Weller' },
      },
    ]);
  });

  test('is seen by an administrator under Reports', async () => {
    const { org, phone } = await aFullReport();
    await phone.quit();

    await aPhoneOf(org.owner);
    await tap('Reports');
    await tap('Linden Court');

    expect(
      await screen.findByLabelText('Signature of Jonas Weller'),
    ).toBeVisible();
  });

  test('carries its plan to the next tag read, where ticking it marks it done', async () => {
    const { org, phone } = await aFullReport();

    await phone.scan(org.facility);
    await see('Planned');
    await see('By the bins');
    await tap(HEDGE);
    await signAndSubmit();

    const reports = await untilReportsArrive(org, 2);
    const closing = reports.find(report => report.plannedTasks.length === 0);
    expect(reports.flatMap(report => report.plannedTasks)).toMatchObject([
      { status: 'done', closedInReportId: closing.id },
    ]);
  });

  test('has its consumables suggested in the next one', async () => {
    const { org, phone } = await aFullReport();
    await phone.scan(org.facility);
    await addConsumable('bu', '');

    await tap('Bulb (pcs)');

    expect(await screen.findByDisplayValue('Bulb')).toBeVisible();
  });
});

describe('"Sign & submit"', () => {
  test('is refused with a message while nothing is ticked', async () => {
    await anOpenEditor();

    await tap('Sign & submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Tick at least one task or add a consumable.',
    );
  });

  test('leads back to a quantity that is ambiguous', async () => {
    await anEditorWithATick();
    await addConsumable('Grit', '1,500');
    await tap('Tasks');

    await tap('Sign & submit');

    expect(await screen.findByText(/1,500 is ambiguous/)).toBeVisible();
  });

  test('passes over a consumable row that was left blank', async () => {
    const { org } = await anEditorWithATick();
    await addConsumable('', '');

    await signAndSubmit();

    expect(await untilReportsArrive(org)).toMatchObject([{ consumables: [] }]);
  });
});

test('only ticked or commented tasks become entries', async () => {
  const { org } = await anEditorWithATick();
  await tap(BULBS);
  await comment(HEDGE, 'Birds are nesting');
  await addConsumable('Grit', '1,5');

  await signAndSubmit();

  expect(await untilReportsArrive(org)).toMatchObject([
    { entries: [{ title: HEDGE, done: false }] },
  ]);
});

test('a planned task is offered once, so that it cannot be billed twice', async () => {
  const org = await anOrganization();
  await aSentReport(org, { plans: [org.tasks.bulbs] });
  const phone = await aPhoneOf(org.caretaker);

  await phone.scan(org.facility);

  expect(await screen.findAllByRole('checkbox', { name: BULBS })).toHaveLength(
    1,
  );
});

test('a tick closes a plan for its task that arrives afterwards', async () => {
  const { org, phone } = await anEditorWithATick();
  await aSentReport(org, { plans: [org.tasks.bulbs] });
  await phone.leaveAndReturn();
  await see('Planned');
  expect(await task(BULBS)).toBeChecked();

  await signAndSubmit();

  await untilReportsArrive(org, 2);
  expect((await catalogOf(org)).plannedTasks).toEqual([]);
});

test('a group folds away and still counts its ticks', async () => {
  await anEditorWithATick();

  await tap('Electrical');

  expect(
    await screen.findByRole('button', { name: '1 of 2', expanded: false }),
  ).toBeVisible();
  expect(screen.queryByText(BULBS)).toBeNull();
});

test('a ticked task stays in sight when the office deletes it meanwhile', async () => {
  const { org, phone } = await anEditorWithATick();
  await org.owner.api.delete(`/tasks/${org.tasks.bulbs.id}`);

  await phone.leaveAndReturn();

  await see('Also in this report');
  expect(await task(BULBS)).toBeChecked();
});

describe('a draft', () => {
  test('reopens from Home with its work after a restart', async () => {
    const { phone } = await anEditorWithATick();
    await phone.restart();

    await tap('Linden Court');

    expect(await task(BULBS)).toBeChecked();
  });

  test('stays deleted', async () => {
    const { phone } = await anEditorWithATick();

    await tap('Delete draft');
    await tap('Delete');
    await see('Draft deleted');
    await phone.restart();

    expect(
      await screen.findByText('Nothing is waiting to be sent'),
    ).toBeVisible();
  });

  test('says so when an edit could not be saved', async () => {
    const { phone } = await anOpenEditor();
    phone.storage.setFull(true);

    await tap(BULBS);

    expect(await screen.findByRole('alert')).toHaveTextContent(/not saved/);
  });

  test('outlives a screen that crashes', async () => {
    const { phone } = await anEditorWithATick();
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(phone.foreground, 'subscribe').mockImplementationOnce(() => {
      throw new Error('A fault in the next screen');
    });

    await tap('Sign & submit');
    await tap('Back to Home');
    await tap('Linden Court');

    expect(await task(BULBS)).toBeChecked();
    log.mockRestore();
  });
});
