import { describe, expect, test } from 'vitest';
import { refusal } from '../../test/answers';
import {
  aConsumable,
  aReportClosing,
  aSite,
  aStoredPlan,
  aStoredReport,
  detailOf,
} from '../../test/reports';
import { clientFor, server, useServer } from '../../test/server';
import { anAddress, signUp } from '../../test/signIn';

useServer();

const rowsOf = async (text, ...values) =>
  (await server.pool.query(text, values)).rows;

describe('a member who deletes their account', () => {
  async function aSiteLeftByItsCaretaker() {
    const site = await aSite();
    const report = await aStoredReport(site);
    expect((await site.caretaker.delete('/account')).status).toBe(204);
    return { ...site, report };
  }

  test('leaves neither address nor token behind', async () => {
    const { caretaker } = await aSiteLeftByItsCaretaker();
    expect(
      await rowsOf('select from users where email = $1', caretaker.email),
    ).toEqual([]);
    expect(
      await rowsOf('select from sessions where user_id = $1', caretaker.id),
    ).toEqual([]);
  });

  test('keeps their name on signed reports', async () => {
    const site = await aSiteLeftByItsCaretaker();
    expect((await detailOf(site, site.report)).userName).toBe('Mara Keller');
  });

  test('is no longer listed', async () => {
    const { owner } = await aSiteLeftByItsCaretaker();
    expect((await owner.get('/users')).body.items).toMatchObject([
      { id: owner.id },
    ]);
  });

  test('cannot be reactivated', async () => {
    const { owner, caretaker } = await aSiteLeftByItsCaretaker();
    expect(
      (await owner.patch(`/users/${caretaker.id}`, { active: true })).status,
    ).toBe(404);
  });

  test('can use the address again', async () => {
    const { caretaker } = await aSiteLeftByItsCaretaker();
    expect((await signUp(caretaker.email)).status).toBe(201);
  });
});

describe('an owner who deletes their account', () => {
  const CONFIRMATION = { organizationName: 'Brightside Facility Services' };

  async function aSiteWithHistory() {
    const site = await aSite();
    await aStoredReport(site, { consumables: [aConsumable()] });
    await aReportClosing(site, await aStoredPlan(site));
    const { createdInReportId } = await aStoredPlan(site);
    await site.owner.delete(`/reports/${createdInReportId}`);
    return site;
  }

  async function tablesHolding(orgId) {
    const tables = await rowsOf(
      "select table_name as name from information_schema.columns where column_name = 'org_id'",
    );
    const selects = tables.map(
      ({ name }) => `select '${name}' as name from ${name} where org_id = $1`,
    );
    return rowsOf(selects.join(' union '), orgId);
  }

  test.each([
    undefined,
    { organizationName: '' },
    { organizationName: 'Brightside' },
  ])('is refused with the confirmation %j', async confirmation => {
    const { owner } = await aSite();
    expect(await owner.delete('/account', confirmation)).toMatchObject(
      refusal(400, 'invalid_input'),
    );
    expect((await owner.get('/sync')).status).toBe(200);
  });

  test('may type the name with other capitals and apostrophes', async () => {
    const owner = clientFor((await signUp(anAddress())).body.token);
    expect(
      (await owner.delete('/account', { organizationName: "hart's services " }))
        .status,
    ).toBe(204);
  });

  test('deletes every row of the organization', async () => {
    const { owner } = await aSiteWithHistory();
    expect(await tablesHolding(owner.orgId)).toContainEqual({
      name: 'signatures',
    });
    await owner.delete('/account', CONFIRMATION);
    expect(await tablesHolding(owner.orgId)).toEqual([]);
  });

  test('leaves another organization of the same name alone', async () => {
    const other = await aSite();
    const report = await aStoredReport(other);
    await (await aSite()).owner.delete('/account', CONFIRMATION);
    expect((await detailOf(other, report)).id).toBe(report.id);
  });
});
