import { HOUR, SECOND } from '@doorpost/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addReport,
  anOrganization,
  aPhoneOf,
  aSentReport,
  see,
  tap,
  untilGone,
  untilHome,
} from '../support';
import {
  aBusyOrganization,
  choose,
  openReports,
  requestsTo,
  seeTotal,
  untilListed,
} from './officeSteps';

const PROMISED_DELAY = 5 * SECOND;
const POLL = 'GET /reports/revision';

const list = () => screen.getByLabelText('Report list');

// The list draws only the cards near the screen, so its rows are read from its data.
const loadedIds = () => list().props.data.map(report => report.id);

const untilLoaded = count =>
  waitFor(() => expect(loadedIds()).toHaveLength(count));

/** An organization with a report for each of the past hours, and their ids, newest first. */
async function aHistoryOf(count) {
  const org = await anOrganization();
  const ids = [];
  for (let hoursAgo = 1; hoursAgo <= count; hoursAgo++) {
    const submittedAt = Date.now() - hoursAgo * HOUR;
    ids.push((await aSentReport(org, { submittedAt })).id);
  }
  return { org, ids };
}

const untilPolled = (phone, times) =>
  waitFor(() => expect(requestsTo(phone, POLL)).toHaveLength(times));

/** A round trip of its own, after which whatever the phone had sent has been seen. */
const flush = phone => fetch(`${phone.link.url}/health`);

describe('a new report', () => {
  test('appears within 5 s, and is counted', async () => {
    const { org } = await aHistoryOf(1);
    const phone = await openReports(org);

    await aSentReport(org);
    await phone.passTime(PROMISED_DELAY);

    await untilListed('Linden Court', 'Linden Court');
    await seeTotal('2 reports');
  });

  test('appears in a list that was empty', async () => {
    const org = await anOrganization();
    const phone = await aPhoneOf(org.owner);
    await tap('Reports');
    await see('No reports yet');

    await aSentReport(org);
    await phone.passTime(PROMISED_DELAY);

    await untilListed('Linden Court');
  });

  test('takes its place in a list sorted by name', async () => {
    const org = await aBusyOrganization();
    const phone = await openReports(org);
    await choose('Sort', 'Caretaker Z to A');
    await untilListed('Linden Court', 'Harbour Depot', 'Orchard House');

    const { id } = await addReport(org.aylin, org.depot, {
      tasks: [org.tasks.hedge],
    });
    await phone.passTime(PROMISED_DELAY);

    await untilLoaded(4);
    expect(loadedIds()[2]).toBe(id);
  });

  test('that was signed days ago appears on a later page', async () => {
    const { org } = await aHistoryOf(52);
    const phone = await openReports(org);
    fireEvent(list(), 'endReached');
    await untilLoaded(52);

    const { id } = await aSentReport(org, {
      submittedAt: Date.now() - 51.5 * HOUR,
    });
    await phone.passTime(PROMISED_DELAY);

    await untilLoaded(53);
    expect(loadedIds()[51]).toBe(id);
  });

  test('leaves the cards standing, and anchored, while it loads', async () => {
    const { org, ids } = await aHistoryOf(2);
    const phone = await openReports(org);
    phone.link.stall('GET /reports?');

    await aSentReport(org);
    await phone.passTime(PROMISED_DELAY);
    await seeTotal('3 reports');

    expect(loadedIds()).toEqual(ids);
    expect(list()).toHaveProp('maintainVisibleContentPosition');
  });

  test('does not replace the report that is open on a tablet', async () => {
    const org = await aBusyOrganization();
    const phone = await openReports(org, { device: 'tablet' });

    await addReport(org.aylin, org.depot, { tasks: [org.tasks.hedge] });
    await phone.passTime(PROMISED_DELAY);
    await untilLoaded(4);

    expect(screen.getByRole('heading', { name: 'Linden Court' })).toBeVisible();
  });
});

describe('paging', () => {
  test('skips and repeats nothing when a report arrives between two pages', async () => {
    const { org, ids } = await aHistoryOf(52);
    const phone = await aPhoneOf(org.owner);
    phone.link.drop(POLL);
    await tap('Reports');
    await untilLoaded(50);

    await aSentReport(org);
    fireEvent(list(), 'endReached');

    await waitFor(() => expect(loadedIds()).toEqual(ids));
  });

  test('offers Retry when the next page fails to load', async () => {
    const { org } = await aHistoryOf(51);
    const phone = await openReports(org);
    phone.link.drop('GET /reports?');
    fireEvent(list(), 'endReached');
    await see('The next reports could not be loaded.');
    phone.link.restore();

    await tap('Retry');

    await untilLoaded(51);
  });
});

describe('polling', () => {
  let org;
  beforeAll(async () => {
    ({ org } = await aHistoryOf(1));
  });

  test('loads neither list nor totals again while nothing changes', async () => {
    const phone = await openReports(org);

    await phone.passTime(6 * SECOND);
    await untilPolled(phone, 4);
    await flush(phone);

    expect(requestsTo(phone, 'GET /reports?')).toHaveLength(1);
    expect(requestsTo(phone, 'GET /reports/totals')).toHaveLength(1);
  });

  test('stops while another tab is shown', async () => {
    const phone = await openReports(org);
    await untilPolled(phone, 1);
    await tap('Home');
    await untilHome();

    await phone.passTime(30 * SECOND);
    await flush(phone);

    expect(requestsTo(phone, POLL)).toHaveLength(1);
  });

  test('stops while the app is in the background', async () => {
    const phone = await openReports(org);
    await untilPolled(phone, 1);
    await act(async () => phone.foreground.setActive(false));

    await phone.passTime(30 * SECOND);
    await flush(phone);

    expect(requestsTo(phone, POLL)).toHaveLength(1);
  });

  test('catches up as soon as the list is shown again', async () => {
    const { org: own } = await aHistoryOf(1);
    await openReports(own);
    await tap('Home');
    await aSentReport(own);

    await tap('Reports');

    await seeTotal('2 reports');
  });

  test('says that it is reconnecting for as long as the server is silent', async () => {
    const phone = await aPhoneOf(org.owner);
    phone.link.drop(POLL);
    await tap('Reports');
    await see('Reconnecting…');

    phone.link.restore();
    await phone.passTime(PROMISED_DELAY);

    await untilGone('Reconnecting…');
  });
});
