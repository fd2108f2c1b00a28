import { randomUUID } from 'node:crypto';
import {
  CUSTOMER,
  GROUP,
  HARBOUR,
  LINDEN,
  ORGANIZATION,
  TASK,
} from './catalog';

const NOTHING = {
  customers: [],
  facilities: [],
  taskGroups: [],
  tasks: [],
  plannedTasks: [],
};

export const refusing =
  (status, message = 'No.') =>
  () => ({ status, data: { code: 'refused', message } });

/** What can happen to a request. `arrive` lets it reach the server, and gives the answer. */
export const LINES = {
  working: arrive => arrive(),
  dead: () => Promise.reject(new Error('Network Error')),
  silent: (_arrive, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  losingReplies: arrive => {
    arrive();
    throw new Error('Network Error');
  },
  hotelWifi: () => ({ status: 200, data: '<html>Welcome</html>' }),
  serverError: refusing(503),
};

/** A server in memory behind a line that tests can break. The real one has tests of its own. */
export function anOffice() {
  const usersByToken = new Map();

  const office = {
    line: LINES.working,
    catalog: {
      ...NOTHING,
      customers: [CUSTOMER],
      facilities: [LINDEN, HARBOUR],
      taskGroups: [GROUP],
      tasks: [TASK],
    },
    /** What the next incremental sync brings. */
    news: {},
    /** By id, each with the user whose token sent it. A replay changes nothing. */
    reports: new Map(),
    requests: [],
    requestsTo: url => office.requests.filter(request => request.url === url),

    sessionFor(user) {
      const token = randomUUID();
      usersByToken.set(`Bearer ${token}`, user);
      return { token, user };
    },
    endSessions: () => usersByToken.clear(),

    async answer(request) {
      office.requests.push(request);
      return office.line(() => arrive(request), request);
    },
  };

  function sync(user, since) {
    const rows = since ? office.news : { ...office.catalog, full: true };
    office.news = {};
    const removed = { ...NOTHING, ...rows.removed };
    return {
      cursor: 'cursor',
      full: false,
      user,
      organization: ORGANIZATION,
      ...NOTHING,
      ...rows,
      removed,
    };
  }

  function arrive({ url, headers, params, data }) {
    const user = usersByToken.get(headers.Authorization);
    if (!user) {
      return refusing(401)();
    }
    if (url === '/sync') {
      return { status: 200, data: sync(user, params.since) };
    }
    if (url === '/auth/sign-out') {
      usersByToken.delete(headers.Authorization);
      return { status: 204, data: '' };
    }
    const record = JSON.parse(data);
    if (url === '/reports' && !office.reports.has(record.id)) {
      office.reports.set(record.id, { ...record, sentBy: user.id });
    }
    return { status: 201, data: { id: record.id } };
  }

  return office;
}
