import { SECOND } from '@doorpost/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  addFacility,
  anOrganization,
  see,
  signAndSubmit,
  tap,
  untilReportsArrive,
} from '../support';
import { anEditorWithATick, BULBS } from './editorSteps';
import { aPhoneWithAnUnsentReport } from './offlineReport';

async function aReportSubmittedOffline() {
  const org = await anOrganization();
  return { org, phone: await aPhoneWithAnUnsentReport(org) };
}

async function aRefusedReport() {
  const opened = await anEditorWithATick();
  opened.phone.link.answer('POST /reports', 422, {
    code: 'refused',
    message: 'Not this one.',
  });
  await signAndSubmit();
  await see('Failed');
  return opened;
}

describe('a report submitted offline', () => {
  test('is queued and counted, and synced after reconnecting', async () => {
    const { org, phone } = await aReportSubmittedOffline();
    await see('Queued');
    await see('1 unsent');

    await phone.goOnline();

    await see('Synced');
    expect(screen.getByText('0 unsent')).toBeVisible();
    await untilReportsArrive(org);
  });

  test('is still sent after a restart', async () => {
    const { org, phone } = await aReportSubmittedOffline();
    await phone.restart();
    await see('1 unsent');

    await phone.goOnline();

    expect(await screen.findByText('0 unsent')).toBeVisible();
    await untilReportsArrive(org);
  });

  test('is not counted as none while storage cannot be read', async () => {
    const { phone } = await aReportSubmittedOffline();
    phone.storage.failWhen(({ key }) => key.startsWith('queue/'));
    await phone.restart();
    await see('0 or more unsent');

    phone.storage.repair();
    await tap('Retry');

    expect(await screen.findByText('1 unsent')).toBeVisible();
  });

  test('comes with a calm notice, not an error', async () => {
    await aReportSubmittedOffline();

    await see(/You are offline/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be read, but not changed', async () => {
    await aReportSubmittedOffline();

    await tap('Linden Court');

    await see(BULBS);
    expect(screen.getByLabelText('Signature of Jonas Weller')).toBeVisible();
    expect(screen.getAllByRole('button')).toEqual([
      screen.getByLabelText('Back'),
    ]);
  });

  test('is named in the warning at sign-out', async () => {
    await aReportSubmittedOffline();

    await tap('Sign out');

    expect(await screen.findByText(/You have 1 unsent item/)).toBeVisible();
  });

  test('arrives when its author is reactivated and signs in again', async () => {
    const { org, phone } = await aReportSubmittedOffline();
    const setActive = active =>
      org.owner.api.patch(`/users/${org.caretaker.id}`, { active });
    await setActive(false);
    await phone.goOnline();
    await see(/You have been signed out/);

    await setActive(true);
    await phone.signIn(org.caretaker);

    expect(await untilReportsArrive(org)).toMatchObject([
      { userName: 'Mara Keller' },
    ]);
  });
});

test('a report that got no answer shows the reason and counts down to its next try', async () => {
  const { phone } = await anEditorWithATick();
  phone.link.drop('POST /reports');
  await signAndSubmit();
  await see(/The server did not answer/);

  await phone.passTime(4 * SECOND);

  expect(await screen.findByText(/next try in 6 s/)).toBeVisible();
});

test('a failed report shows the server’s reason', async () => {
  await aRefusedReport();

  expect(
    screen.getByText('Not this one. The report is safe on this phone.'),
  ).toBeVisible();
});

test('Retry sends a failed report', async () => {
  const { org, phone } = await aRefusedReport();
  phone.link.restore();

  await tap('Retry');

  expect(await untilReportsArrive(org)).toHaveLength(1);
});

test('"Retry all" sends every failed report', async () => {
  const { org, phone } = await aRefusedReport();
  await phone.scan(org.facility);
  await tap(BULBS);
  await signAndSubmit();
  await see('Retry all');
  phone.link.restore();

  await tap('Retry all');

  expect(await untilReportsArrive(org, 2)).toHaveLength(2);
});

test('a refused report can go to the facility that has its tag now', async () => {
  const { org, phone } = await aRefusedReport();
  await org.owner.api.delete(`/facilities/${org.facility.id}`);
  await addFacility(org.owner, org.customer, {
    name: 'Linden House',
    nfcUid: org.facility.nfcUid,
  });
  phone.link.restore();
  await phone.leaveAndReturn();

  await tap(/Send to Linden House/);

  expect(await untilReportsArrive(org)).toMatchObject([
    { facilityName: 'Linden House' },
  ]);
});

test('pulling Home down syncs', async () => {
  const { org } = await anEditorWithATick();
  await tap('Back');
  await org.owner.api.patch(`/users/${org.caretaker.id}`, { role: 'admin' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Reports')).toBeVisible();
});
