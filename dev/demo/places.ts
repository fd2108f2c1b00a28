import { DOORS, SPARE_DOORS, type Door } from './districtDoors';

/** A tag on a door of the invented district. */
export interface MountedTag extends Door {
  name: string;
  nfcUid: string;
}

function mount(name: string, nfcUid: string, door?: Door): MountedTag {
  if (!door) {
    throw new Error(`The invented district has no door for ${name}.`);
  }
  return { name, nfcUid, ...door };
}

export const LINDEN_COURT = mount('Linden Court', '04A2B3C4D5E680', DOORS[0]);

export const CUSTOMERS = [
  {
    name: 'Northgate Housing',
    contactName: 'Helen Marsh',
    managerName: 'Jonas Weller',
    facilities: [
      LINDEN_COURT,
      mount('Orchard House', '04517C2A9B6181', DOORS[4]),
      mount('Northgate Tower', '04E81F62C35D80', DOORS[6]),
      mount('Willow Gardens', '043D96B2487A81', DOORS[9]),
      mount('Chapel Row Flats', '04C4073A1E9080', DOORS[7]),
    ],
  },
  {
    name: 'Eastfield Logistics',
    contactName: 'Priya Nair',
    managerName: 'Viktor Halasz',
    facilities: [
      mount('Harbour Depot', '047B5ED2A64C80', DOORS[1]),
      mount('Riverside Offices', '0419A84A73F281', DOORS[12]),
      mount('Foundry Warehouse', '04F6238AD01780', DOORS[8]),
    ],
  },
  {
    name: 'Parkview Health',
    contactName: 'Amelie Roth',
    managerName: 'George Whitby',
    facilities: [
      mount('Parkview Clinic', '0468D1925BE381', DOORS[2]),
      mount('Station Road Surgery', '04B04C1AE82680', DOORS[3]),
    ],
  },
  {
    name: 'Eastfield Town Council',
    contactName: 'Ruth Adeyemi',
    managerName: 'Felix Baumann',
    facilities: [
      mount('Mill Lane School', '042EF7C2149B80', DOORS[5]),
      mount('Eastfield Library', '04936A5AFD3881', DOORS[11]),
    ],
  },
];

export const FACILITY_TAGS = CUSTOMERS.flatMap(({ facilities }) => facilities);

/** Mounted, and waiting for someone to register their facilities. */
export const BLANK_TAGS = SPARE_DOORS.map((door, index) =>
  mount(`Blank tag ${index + 1}`, `04D7E15A3C0${index + 1}80`, door),
);
