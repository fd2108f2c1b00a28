import { describe, expect, test } from 'vitest';
import { atOnce, countStatuses, refusal } from '../../test/answers';
import { changesFrom } from '../../test/changes';
import { aFacility, aTagUid } from '../../test/facilities';
import {
  aSite,
  aStoredReport,
  detailOf,
  postReport,
  withAnotherCustomer,
} from '../../test/reports';
import { server, useServer } from '../../test/server';

useServer();

const register = (site, overrides?) =>
  site.caretaker.post('/facilities', aFacility(site, overrides));
const edit = ({ owner, facility }, change) =>
  owner.patch(`/facilities/${facility.id}`, change);
const remove = ({ owner, facility }) =>
  owner.delete(`/facilities/${facility.id}`);

/** A site whose `facility` its caretaker has registered, beside an older `neighbour`. */
async function aRegisteredSite() {
  const site = await aSite();
  return {
    ...site,
    neighbour: site.facility,
    facility: (await register(site)).body,
  };
}

const tagInUseBy = ({ id, name, customerId }) => ({
  status: 409,
  body: {
    code: 'tag_in_use',
    message: `This tag already belongs to ${name}.`,
    facility: { id, name, customerId },
  },
});

describe('registering a facility', () => {
  test('brings it to a colleague’s next sync', async () => {
    const site = await aSite();
    const facility = aFacility(site);
    const { facilities } = await changesFrom(site.owner, () =>
      register(site, facility),
    );
    expect(facilities).toEqual([facility]);
  });

  test('normalises the tag’s UID', async () => {
    const { body } = await register(await aSite(), {
      nfcUid: '04:a2:3b:1c:5d:6e:80',
    });
    expect(body.nfcUid).toBe('04A23B1C5D6E80');
  });

  test('needs no address', async () => {
    expect((await register(await aSite(), { address: '' })).status).toBe(201);
  });

  test('needs a position', async () => {
    expect(await register(await aSite(), { latitude: null })).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  });

  test('twenty times at once stores one, and all succeed', async () => {
    const site = await aSite();
    const facility = aFacility(site);
    expect(
      countStatuses(await atOnce(20, () => register(site, facility))),
    ).toEqual({ 201: 20 });
    expect((await site.owner.get('/sync')).body.facilities).toHaveLength(2);
  });

  test('again does not undo an edit', async () => {
    const site = await aRegisteredSite();
    await edit(site, { name: 'Harbour Court' });
    expect(await register(site, site.facility)).toMatchObject({
      status: 201,
      body: { name: 'Harbour Court' },
    });
  });

  test('again succeeds without undoing a deletion', async () => {
    const site = await aRegisteredSite();
    await remove(site);
    expect((await register(site, site.facility)).status).toBe(201);
    expect((await site.owner.get('/sync')).body.facilities).toMatchObject([
      { id: site.neighbour.id },
    ]);
  });

  test('is refused for a deleted customer', async () => {
    const site = await aSite();
    await remove(site);
    await site.owner.delete(`/customers/${site.customer.id}`);
    expect((await register(site)).body.message).toBe(
      'This customer does not exist, or has been deleted.',
    );
  });

  test('takes no notice of the same id and tag in another organization', async () => {
    const { id, nfcUid } = (await aSite()).facility;
    expect(await register(await aSite(), { id, nfcUid })).toMatchObject({
      status: 201,
      body: { name: 'Harbour House' },
    });
  });
});

describe('a tag that is in use', () => {
  test('is refused to a new facility, naming its holder', async () => {
    const site = await aSite();
    expect(
      await register(site, { nfcUid: site.facility.nfcUid }),
    ).toMatchObject(tagInUseBy(site.facility));
  });

  test('is refused to a re-bind, naming its holder', async () => {
    const site = await aRegisteredSite();
    expect(await edit(site, { nfcUid: site.neighbour.nfcUid })).toMatchObject(
      tagInUseBy(site.neighbour),
    );
  });

  test('can be saved again with its own facility', async () => {
    const site = await aSite();
    expect((await edit(site, { nfcUid: site.facility.nfcUid })).status).toBe(
      200,
    );
  });

  test('goes to one of ten phones that register it at once', async () => {
    const site = await aSite();
    const nfcUid = aTagUid();
    expect(
      countStatuses(await atOnce(10, () => register(site, { nfcUid }))),
    ).toEqual({ 201: 1, 409: 9 });
  });

  test('is refused by the database itself', async () => {
    const { facility, neighbour } = await aRegisteredSite();
    const update = server.db
      .updateTable('facilities')
      .set({ nfcUid: neighbour.nfcUid })
      .where('id', '=', facility.id);
    await expect(update.execute()).rejects.toThrow('facilities_live_tag');
  });
});

describe('editing a facility', () => {
  test('changes only what is given, and reaches the next sync', async () => {
    const site = await aRegisteredSite();
    const { customer } = await withAnotherCustomer(site);
    const { facilities } = await changesFrom(site.caretaker, () =>
      edit(site, { customerId: customer.id }),
    );
    expect(facilities).toEqual([{ ...site.facility, customerId: customer.id }]);
  });

  test('cannot move it to another organization’s customer', async () => {
    const { customer } = await aSite();
    expect(
      await edit(await aSite(), { customerId: customer.id }),
    ).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('re-binding a facility', () => {
  test('frees the former tag', async () => {
    const site = await aRegisteredSite();
    await edit(site, { nfcUid: aTagUid() });
    expect(
      (await register(site, { nfcUid: site.facility.nfcUid })).status,
    ).toBe(201);
  });

  test('lets reports in from every tag that it has had', async () => {
    const site = await aRegisteredSite();
    const [second, third] = [aTagUid(), aTagUid()];
    await edit(site, { nfcUid: second });
    await edit(site, { nfcUid: third });
    const answers = await Promise.all(
      [site.facility.nfcUid, second, third].map(tagUid =>
        postReport(site, { tagUid }),
      ),
    );
    expect(countStatuses(answers)).toEqual({ 201: 3 });
  });

  test('can return to a former tag', async () => {
    const site = await aRegisteredSite();
    await edit(site, { nfcUid: aTagUid() });
    expect((await edit(site, { nfcUid: site.facility.nfcUid })).body).toEqual(
      site.facility,
    );
  });
});

describe('deleting a facility', () => {
  test('reaches the next sync', async () => {
    const site = await aSite();
    const { removed } = await changesFrom(site.caretaker, () => remove(site));
    expect(removed.facilities).toEqual([site.facility.id]);
  });

  test('frees its tag', async () => {
    const site = await aSite();
    await remove(site);
    expect(
      (await register(site, { nfcUid: site.facility.nfcUid })).status,
    ).toBe(201);
  });

  test('keeps its reports', async () => {
    const site = await aSite();
    const report = await aStoredReport(site);
    await remove(site);
    expect((await detailOf(site, report)).facilityName).toBe(
      site.facility.name,
    );
  });
});
