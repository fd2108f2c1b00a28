import { EARTH_RADIUS_METRES, type Coordinates } from '@doorpost/domain';

/** Metres east and north of the district's middle, before the whole plan is turned. */
export type Spot = [number, number];

export interface Street {
  name: string;
  highway: 'secondary' | 'residential';
  course: Spot[];
}

/** Eastfield is invented. Only its place on the globe is real. */
export const TOWN = 'Eastfield';
const MIDDLE: Coordinates = { latitude: 53.0214, longitude: -0.1873 };
const TURN = (11 * Math.PI) / 180;

const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

export function toCoordinates([x, y]: Spot): Coordinates {
  const east = x * Math.cos(TURN) - y * Math.sin(TURN);
  const north = x * Math.sin(TURN) + y * Math.cos(TURN);
  const narrowing = Math.cos((MIDDLE.latitude * Math.PI) / 180);
  const rounded = (degrees: number) => Number(degrees.toFixed(7));
  return {
    latitude: rounded(MIDDLE.latitude + north / METRES_PER_DEGREE),
    longitude: rounded(MIDDLE.longitude + east / METRES_PER_DEGREE / narrowing),
  };
}

/** Reads "x,y x,y …", as SVG writes a polyline. */
const spots = (list: string): Spot[] =>
  list.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });

const street = (
  name: string,
  course: string,
  highway: Street['highway'] = 'residential',
): Street => ({ name, highway, course: spots(course) });

export const STREETS: Street[] = [
  street('Linden Street', '-130,0 150,0 310,18'),
  street('Station Road', '-380,70 -130,92 150,92 390,128', 'secondary'),
  street('Harbour Road', '-380,-128 -130,-104 150,-104 390,-70'),
  street('Orchard Way', '-290,168 -130,184 150,184 296,210'),
  street('Mill Lane', '-30,-230 -30,0 -22,92 -22,184'),
  street('Northgate', '-130,-104 -130,92 -130,184 -150,290'),
  street('Park Avenue', '150,-104 150,184'),
  street('Chapel Row', '-130,0 -275,-18'),
  street('Foundry Street', '-262,-117 -275,-18 -290,168'),
  street('Willow Walk', '318,-80 310,18 296,210'),
];

export const PARKS: Spot[][] = [
  spots('36,-12 138,-12 138,-93 36,-93'),
  spots('-205,98 -144,103 -144,172 -210,165'),
];

export const WATERS: Spot[][] = [
  spots('92,-34 103,-27 118,-27 128,-35 129,-48 120,-56 108,-53 97,-45'),
  spots(
    '-520,-160 -130,-119 150,-119 520,-68 520,-100 150,-151 -130,-151 -520,-192',
  ),
];

export const FOOTPATHS: Spot[][] = [
  spots('52,0 56,-26 72,-48 98,-66 124,-74 150,-74'),
  spots('72,-48 62,-72 60,-104'),
  spots('-200,86 -176,134 -140,183'),
];
