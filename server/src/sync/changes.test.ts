import { beforeEach, describe, expect, it } from 'vitest';
import {
  aReportClosing,
  aSite,
  aStoredPlan,
  aStoredReport,
  idsOf,
  syncOf,
  withAnotherFacility,
} from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

let site, plan;
beforeEach(async () => {
  site = await aSite();
  plan = await aStoredPlan(site);
});

const NONE = {
  customers: [],
  facilities: [],
  taskGroups: [],
  tasks: [],
  plannedTasks: [],
};

async function changesFrom(action) {
  const { cursor } = await syncOf(site);
  await action();
  return syncOf(site, cursor);
}

describe('a full sync', () => {
  it('holds the caller, the organization and all that a phone caches', async () => {
    const { caretaker, customer, facility, group, task } = site;

    expect(await syncOf(site)).toMatchObject({
      full: true,
      user: { id: caretaker.id, email: caretaker.email, role: 'caretaker' },
      organization: { id: caretaker.orgId, entitlementActive: true },
      customers: [{ id: customer.id, name: 'Linden Housing' }],
      facilities: [{ id: facility.id, nfcUid: facility.nfcUid }],
      taskGroups: [{ id: group.id, name: 'Electrical' }],
      tasks: [{ id: task.id, groupId: group.id }],
      plannedTasks: [plan],
      removed: NONE,
    });
  });

  it('tells of each plan what it is, who made it and when', async () => {
    expect((await syncOf(site)).plannedTasks).toEqual([
      {
        ...plan,
        facilityId: site.facility.id,
        title: 'Replace bulbs',
        groupName: 'Electrical',
        status: 'open',
        closedInReportId: null,
        plannedByName: 'Mara Keller',
        plannedAt: new Date(server.time).toISOString(),
      },
    ]);
  });

  it('leaves out a plan that is done', async () => {
    await aReportClosing(site, plan);

    expect(await syncOf(site)).toMatchObject({
      plannedTasks: [],
      removed: NONE,
    });
  });

  it('leaves out a deleted facility and its open plans', async () => {
    await site.owner.delete(`/facilities/${site.facility.id}`);

    expect(await syncOf(site)).toMatchObject({
      facilities: [],
      plannedTasks: [],
      removed: NONE,
    });
  });

  it('keeps a plan whose task has been deleted', async () => {
    await site.owner.delete(`/tasks/${site.task.id}`);

    expect(await syncOf(site)).toMatchObject({
      tasks: [],
      plannedTasks: [{ title: 'Replace bulbs' }],
    });
  });
});

describe('a sync from a cursor', () => {
  it('is empty and under 1 KB when nothing is new', async () => {
    const changes = await changesFrom(() => {});

    expect(changes).toMatchObject({ full: false, ...NONE, removed: NONE });
    expect(JSON.stringify(changes).length).toBeLessThan(1000);
  });

  it('holds only what has changed', async () => {
    const { cursor } = await syncOf(site);
    const { facility } = await withAnotherFacility(site);

    expect(await syncOf(site, cursor)).toMatchObject({
      ...NONE,
      facilities: [{ id: facility.id }],
      removed: NONE,
    });
  });

  it('holds a new plan', async () => {
    const { cursor } = await syncOf(site);
    const newPlan = await aStoredPlan(site);

    expect((await syncOf(site, cursor)).plannedTasks).toMatchObject([newPlan]);
  });

  it('does not move for a report that touches no plan', async () => {
    const { cursor } = await syncOf(site);
    await aStoredReport(site);

    expect((await syncOf(site, cursor)).cursor).toBe(cursor);
  });

  it('tells of the caller’s new role', async () => {
    const { user } = await changesFrom(() =>
      site.owner.patch(`/users/${site.caretaker.id}`, { role: 'admin' }),
    );

    expect(user.role).toBe('admin');
  });

  it('reports every kind of removal', async () => {
    const { customer, facility, group, task, owner } = site;

    const changes = await changesFrom(async () => {
      await owner.delete(`/task-groups/${group.id}`);
      await owner.delete(`/facilities/${facility.id}`);
      await owner.delete(`/customers/${customer.id}`);
    });

    expect(changes).toMatchObject({
      ...NONE,
      removed: {
        customers: [customer.id],
        facilities: [facility.id],
        taskGroups: [group.id],
        tasks: [task.id],
        plannedTasks: [plan.id],
      },
    });
  });

  it.each([
    ['is done', () => aReportClosing(site, plan)],
    [
      'is cancelled',
      () =>
        site.owner.patch(`/planned-tasks/${plan.id}`, { status: 'cancelled' }),
    ],
    [
      'went with its report',
      () => site.owner.delete(`/reports/${plan.createdInReportId}`),
    ],
  ])('removes a plan that %s', async (_, action) => {
    expect(await changesFrom(action)).toMatchObject({
      plannedTasks: [],
      removed: { plannedTasks: [plan.id] },
    });
  });

  it('brings a reopened plan back', async () => {
    const report = await aReportClosing(site, plan);

    const changes = await changesFrom(() =>
      site.owner.delete(`/reports/${report.id}`),
    );

    expect(idsOf(changes.plannedTasks)).toEqual([plan.id]);
  });

  it('renames an open plan with its task', async () => {
    const changes = await changesFrom(() =>
      site.owner.patch(`/tasks/${site.task.id}`, { title: 'Fit LEDs' }),
    );

    expect(changes.plannedTasks).toMatchObject([
      { id: plan.id, title: 'Fit LEDs' },
    ]);
  });

  it('renames an open plan with its group', async () => {
    const changes = await changesFrom(() =>
      site.owner.patch(`/task-groups/${site.group.id}`, { name: 'Lights' }),
    );

    expect(changes.plannedTasks).toMatchObject([
      { id: plan.id, groupName: 'Lights' },
    ]);
  });
});
