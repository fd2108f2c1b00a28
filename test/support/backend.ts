import { waitFor } from '@testing-library/react-native';
import { fetchMails, latestCode } from '../../dev/builders/mails';
import { registerOwner, signInMember } from '../../dev/builders/members';
import { createSmallOrganization } from '../../dev/builders/organization';
import { addReport } from '../../dev/builders/reports';

/** The one server of this run. Tests stay apart by each making its own organization. */
export const backend = JSON.parse(process.env.TEST_BACKEND);

export const anOwner = (options?) => registerOwner(backend, options);

export const anOrganization = () => createSmallOrganization(backend);

/** A report by the organization's caretaker, already on the server. */
export const aSentReport = ({ caretaker, facility, tasks }, options = {}) =>
  addReport(caretaker, facility, { tasks: [tasks.bulbs], ...options });

/** Signs in over the API, for someone whose account was made on the screens. */
export const memberWith = email => signInMember(backend, email);

export const mailsTo = email => fetchMails(backend.mailboxUrl, email);

export const codeMailedTo = email => latestCode(backend.mailboxUrl, email);

/** The organization's customers, facilities, task groups, tasks and open plans. */
export const catalogOf = ({ owner }) => owner.api.get('/sync');

/** Each report in full, newest first. */
export async function reportsOf({ owner }) {
  const { items } = await owner.api.get('/reports');
  return Promise.all(items.map(({ id }) => owner.api.get(`/reports/${id}`)));
}

export const untilReportsArrive = (organization, count = 1) =>
  waitFor(async () => {
    const reports = await reportsOf(organization);
    expect(reports).toHaveLength(count);
    return reports;
  });
