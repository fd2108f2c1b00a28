import type { BackendUrls } from '../builders/members';
import {
  createSmallOrganization,
  type OrganizationNames,
  type SmallOrganization,
} from '../builders/organization';
import { addReport } from '../builders/reports';
import { signatureOf } from '../demo/handwriting';

export const LONG_NAMES: OrganizationNames = {
  organization:
    'Brightside Facility, Grounds and Winter Maintenance Services (Eastfield and District) Limited',
  owner: 'Olivia Alexandra Featherstonehaugh-Cholmondeley',
  caretaker: 'Maximiliane-Konstantina Papadopoulou-Wolfeschlegelstein',
  customer:
    'Wohnungsbaugenossenschaftsverwaltungsgesellschaft Northgate and Surrounding Parishes',
  contact: 'Dr Jonas Bartholomew Weller-Montgomery of Eastfield',
  facility:
    'Linden Court Sheltered Housing and Community Day Centre, East Wing, Blocks C to F and Underground Car Park',
  address:
    'Rear entrance by the delivery yard, Old Linden Street Industrial Estate 128–134, Eastfield-upon-the-Water',
  electrical:
    'Electrical installations, emergency lighting and door entry systems',
  bulbs:
    'Replace every failed or flickering bulb in the stairwells, cellars, lofts and covered walkways',
  lighting:
    'Test the emergency lighting for its full three hours and note the result in the fire logbook',
  gardening: 'Gardening, tree care and seasonal grounds maintenance',
  hedge:
    'Trim the hedge along the whole northern boundary and take the cuttings to the recycling centre',
};

const LONG_COMMENT =
  'The fitting on the third floor has water in it, probably from the roof above the lift shaft. I have taken it out of use and told the manager, who will call a roofer this week.';

/** One facility, with Linden Court's tag, one report and one open plan. */
export async function createLongNamedOrganization(
  backend: BackendUrls,
): Promise<SmallOrganization> {
  const organization = await createSmallOrganization(backend, LONG_NAMES);
  const { caretaker, facility, tasks } = organization;
  await addReport(caretaker, facility, {
    tasks: [{ ...tasks.bulbs, comment: LONG_COMMENT }, tasks.lighting],
    consumables: [
      {
        name: 'Weatherproof three-core outdoor cable, halogen-free, on a returnable drum',
        quantity: 9998.75,
        unit: 'm',
      },
    ],
    plans: [{ ...tasks.hedge, note: LONG_COMMENT }],
    signature: {
      signerName: LONG_NAMES.contact,
      pngBase64: signatureOf(LONG_NAMES.contact),
    },
  });
  return organization;
}
