import type { PositionFailure } from '../../src/services/position';
import { LINDEN_COURT, type MountedTag } from '../demo/places';
import type { StoreState } from '../standIns/billing';
import { createListeners } from '../standIns/listeners';
import type { NfcState } from '../standIns/tags';
import type { Device } from './devices';

/** Everything around the phone. The panel changes it, and the phone's stand-ins follow it. */
export interface World {
  device: Device;
  landscape: boolean;
  /** Where the phone is. */
  door: MountedTag;
  /** How the scan that is waiting ends, or else the next one. `read` reads the door's tag. */
  nextScan: 'read' | 'timedOut' | 'failed' | null;
  /** Set by the phone while it waits for a tag. */
  scanning: boolean;
  nfc: NfcState;
  connection: 'online' | 'serverSilent' | 'offline';
  position:
    | 'atDoor'
    | 'farAway'
    | 'poor'
    | 'noSignal'
    | Exclude<PositionFailure, 'timedOut' | 'cancelled'>;
  /** Milliseconds that the phone's clock is ahead. */
  clockOffset: number;
  store: StoreState;
  storage: 'working' | 'full' | 'unreadable';
}

export const USUAL_WORLD: World = {
  device: 'phone',
  landscape: false,
  door: LINDEN_COURT,
  nextScan: null,
  scanning: false,
  nfc: 'on',
  connection: 'online',
  position: 'atDoor',
  clockOffset: 0,
  store: 'inactive',
  storage: 'working',
};

// Session storage survives a reload, is shared with the frame, and makes each tab a phone of its own.
export const WORLD_KEY = 'world';
const ownChanges = createListeners();

export function readWorld(): World {
  return {
    ...USUAL_WORLD,
    ...JSON.parse(sessionStorage.getItem(WORLD_KEY) ?? '{}'),
  };
}

export function changeWorld(change: Partial<World>): void {
  sessionStorage.setItem(
    WORLD_KEY,
    JSON.stringify({ ...readWorld(), ...change }),
  );
  ownChanges.notify();
}

export function onWorldChange(listener: () => void): () => void {
  // A frame gets storage events only for the other frame's writes.
  const unsubscribe = ownChanges.subscribe(listener);
  window.addEventListener('storage', listener);
  return () => {
    unsubscribe();
    window.removeEventListener('storage', listener);
  };
}
