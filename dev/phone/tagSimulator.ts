import type { Services } from '../../src/services';
import type { MountedTag } from '../demo/places';
import { createFakePosition } from '../standIns/position';
import { createFakeTags } from '../standIns/tags';

export interface TagSimulator extends Pick<Services, 'tags' | 'position'> {
  isChoosing(): boolean;
  /** Calls `listener` when `isChoosing` changes. */
  subscribe(listener: () => void): () => void;
  /** Reads the tag, and puts the phone at its door. */
  choose(tag: MountedTag): void;
  cancel(): void;
}

/** Steps in only on a device that has no NFC. */
export function createTagSimulator(
  device: Pick<Services, 'tags' | 'position' | 'clock'>,
): TagSimulator {
  const fakeTags = createFakeTags();
  const fakePosition = createFakePosition(device.clock);
  let position = device.position;

  return {
    tags: {
      async scan(signal) {
        const result = await device.tags.scan(signal);
        return result.status === 'unsupported' ? fakeTags.scan(signal) : result;
      },
      openSettings: device.tags.openSettings,
    },
    position: {
      capture: options => position.capture(options),
      openSettings: device.position.openSettings,
    },
    isChoosing: fakeTags.isScanning,
    subscribe: fakeTags.subscribe,
    choose(tag) {
      position = fakePosition;
      fakePosition.moveTo(tag);
      fakeTags.hold(tag.nfcUid);
    },
    cancel: () => fakeTags.fail('cancelled'),
  };
}
