import { HOUR } from '@doorpost/domain';
import { screen } from '@testing-library/react-native';
import {
  anOrganization,
  aSentReport,
  newTagUid,
  reportsOf,
  see,
  tap,
} from '../support';
import { aBusyOrganization, openReports, untilListed } from './officeSteps';

const seeHeading = name => screen.findByRole('heading', { name });

async function openReport(org, card = 'Linden Court') {
  const phone = await openReports(org);
  await tap(card);
  await seeHeading('Proof of presence');
  return phone;
}

test('a signature that is older than the tag read is pointed out', async () => {
  const org = await anOrganization();
  await aSentReport(org, {
    signature: { signedAt: new Date(Date.now() - 14 * HOUR).toISOString() },
  });

  await openReport(org);

  expect(screen.getByText(/signed .+ before this tag read/)).toBeVisible();
});

describe('a report’s detail', () => {
  let busy;
  beforeAll(async () => {
    busy = await aBusyOrganization();
  });

  test('proves presence with the tag, its reader, the time and the position', async () => {
    await openReport(busy);

    await see('Tag read by Mara Keller');
    await see(busy.facility.nfcUid);
    await see('09:12');
    await see('0 m from the facility');
    await see('Accurate to 12 m');
    await see('35 min after the tag read');
  });

  test('lists tasks, comments, consumables and plans', async () => {
    await openReport(busy);

    await see('Replace stairwell bulbs');
    await see('Electrical · Second floor, "B" side');
    await see('3 pcs');
    await see('Gardening · By the bins');
  });

  test('gives the automatic fields in full', async () => {
    const [{ id }] = await reportsOf(busy);

    await openReport(busy);

    await see('Linden Street 8, Eastfield');
    await see('12 Mar 2021, 09:12');
    await see('12 Mar 2021, 09:47');
    await see(id);
  });

  test('shows the signature as it was signed', async () => {
    const [{ signature }] = await reportsOf(busy);

    await openReport(busy);

    expect(
      screen.getByRole('img', { name: 'Signature of Jonas Weller' }),
    ).toHaveProp('source', {
      uri: `data:image/png;base64,${signature.pngBase64}`,
    });
  });

  test('pins the map where the phone was', async () => {
    const org = await anOrganization();
    await aSentReport(org, {
      fix: { latitude: 53.5, longitude: -0.25, accuracy: 9 },
    });

    await openReport(org);

    expect(
      screen.getByRole('img', { name: 'Map with a pin at 53.50000, -0.25000' }),
    ).toBeVisible();
  });

  test('says when the tag has since been replaced', async () => {
    const org = await anOrganization();
    await aSentReport(org);
    await org.owner.api.patch(`/facilities/${org.facility.id}`, {
      nfcUid: newTagUid(),
    });

    await openReport(org);

    await see('This tag has since been replaced.');
  });

  test('says when the phone’s clock was ahead', async () => {
    const org = await anOrganization();
    await aSentReport(org, { submittedAt: Date.now() + HOUR });

    await openReport(org);

    await see(/^The phone’s clock was at least .+ ahead/);
  });

  test('says when another administrator has just deleted the report', async () => {
    const org = await anOrganization();
    const { id } = await aSentReport(org);
    const phone = await openReports(org);
    phone.link.stall('GET /reports?');
    await org.owner.api.delete(`/reports/${id}`);

    await tap('Linden Court');

    await see('This report has been deleted');
  });

  test.each([
    ['upright', false],
    ['on its side', true],
  ])('opens beside the list on a tablet held %s', async (_way, landscape) => {
    await openReports(busy, { device: 'tablet', landscape });

    await tap('Harbour Depot');

    await see('20 Feb 2021, 12:00');
    expect(screen.getByRole('button', { name: 'Harbour Depot' })).toBeVisible();
  });
});

describe('deleting a report', () => {
  test('asks first, and says what happens to its plans', async () => {
    const org = await anOrganization();
    await aSentReport(org, { plans: [org.tasks.hedge] });
    await openReport(org);

    await tap('Delete report');

    await see(/The tasks that it planned for the next visit are removed/);
    expect(await reportsOf(org)).toHaveLength(1);
  });

  test('returns to a list without it', async () => {
    await openReport(await aBusyOrganization());

    await tap('Delete report');
    await tap('Delete');

    await untilListed('Orchard House', 'Harbour Depot');
  });

  test('opens the next report on a tablet', async () => {
    await openReports(await aBusyOrganization(), { device: 'tablet' });

    await tap('Delete report');
    await tap('Delete');

    await seeHeading('Orchard House');
  });

  test('reopens the plan that it closed', async () => {
    const org = await anOrganization();
    const { hedge, bulbs } = org.tasks;
    const { plannedTasks } = await aSentReport(org, { plans: [hedge] });
    const plannedHedge = { ...hedge, fromPlannedTaskId: plannedTasks[0].id };
    await aSentReport(org, { tasks: [plannedHedge, bulbs] });
    await openReport(org, '2 tasks');

    await tap('Delete report');
    await tap('Delete');
    await tap('Open tasks');

    await see('Trim the hedge');
  });

  test('says why when it cannot be done', async () => {
    const org = await anOrganization();
    await aSentReport(org);
    const phone = await openReport(org);
    await phone.goOffline();

    await tap('Delete report');
    await tap('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /You are offline/,
    );
  });
});
