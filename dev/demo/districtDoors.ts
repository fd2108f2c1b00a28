import type { Coordinates } from '@doorpost/domain';
import { HOUSES } from './districtHouses';
import { toCoordinates, TOWN } from './districtPlan';

export interface Door extends Coordinates {
  address: string;
}

function doorOf(street: string, number: number): Door {
  const address = `${street} ${number}, ${TOWN}`;
  const house = HOUSES.find(
    other => other.street === street && other.number === number,
  );
  if (!house) {
    throw new Error(`The invented district has no ${address}.`);
  }
  return { address, ...toCoordinates(house.door) };
}

/** Front doors in the invented district, for the demo's facilities. */
export const DOORS: Door[] = [
  doorOf('Linden Street', 8),
  doorOf('Harbour Road', 21),
  doorOf('Park Avenue', 4),
  doorOf('Station Road', 17),
  doorOf('Orchard Way', 12),
  doorOf('Mill Lane', 7),
  doorOf('Northgate', 4),
  doorOf('Chapel Row', 3),
  doorOf('Foundry Street', 7),
  doorOf('Willow Walk', 6),
  doorOf('Linden Street', 15),
  doorOf('Station Road', 30),
  doorOf('Harbour Road', 9),
  doorOf('Orchard Way', 25),
];

/** Doors without a facility, for registering new ones. */
export const SPARE_DOORS: Door[] = [
  doorOf('Linden Street', 11),
  doorOf('Harbour Road', 15),
  doorOf('Station Road', 22),
  doorOf('Park Avenue', 2),
  doorOf('Orchard Way', 7),
];
