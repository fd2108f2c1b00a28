import type { StandIns } from '../../standIns';
import type { FakeClock } from '../../standIns/clock';
import type { FakePosition } from '../../standIns/position';
import { changeWorld, onWorldChange, readWorld, type World } from '../world';

const TICK = 100;
const POOR_ACCURACY_METRES = 140;
const FAR_AWAY_DEGREES = 0.02;

function keepTime(clock: FakeClock): void {
  const time = Date.now() + readWorld().clockOffset;
  if (time < clock.now()) {
    clock.setTime(time);
  } else {
    clock.advance(time - clock.now());
  }
}

function place(gps: FakePosition, { position, door }: World): void {
  switch (position) {
    case 'atDoor':
      return gps.moveTo(door);
    case 'farAway':
      return gps.moveTo({
        ...door,
        latitude: door.latitude + FAR_AWAY_DEGREES,
      });
    case 'poor':
      return gps.moveTo(door, POOR_ACCURACY_METRES);
    case 'noSignal':
      return gps.loseSignal();
    default:
      return gps.fail(position);
  }
}

function apply({ billing, network, position, storage, tags }: StandIns): void {
  const world = readWorld();
  billing.setState(world.store);
  place(position, world);
  storage.failWhen(
    ({ method }) =>
      (world.storage === 'full' && method === 'setItem') ||
      (world.storage === 'unreadable' && method.startsWith('get')),
  );
  network.setStatus({
    connected: world.connection !== 'offline',
    reachable: world.connection === 'online',
  });
  tags.setNfc(world.nfc);

  if (world.nextScan && tags.isScanning()) {
    changeWorld({ nextScan: null });
    if (world.nextScan === 'read') {
      tags.hold(world.door.nfcUid);
    } else {
      tags.fail(world.nextScan);
    }
  }
}

/** The browser itself stays online, so requests are cut here. */
class RequestThroughWorld extends XMLHttpRequest {
  send(body?: XMLHttpRequestBodyInit | null): void {
    if (readWorld().connection === 'online') {
      super.send(body);
    } else {
      setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    }
  }
}

/** Keeps the stand-ins in step with the world, for as long as the page lives. */
export function followWorld(standIns: StandIns): void {
  const { clock, tags } = standIns;
  window.XMLHttpRequest = RequestThroughWorld;

  keepTime(clock);
  setInterval(() => keepTime(clock), TICK);

  const reportScanning = (): void =>
    changeWorld({ scanning: tags.isScanning() });
  reportScanning();
  tags.subscribe(reportScanning);

  apply(standIns);
  onWorldChange(() => apply(standIns));
}
