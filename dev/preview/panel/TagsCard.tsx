import type { ReactElement } from 'react';
import { BLANK_TAGS, FACILITY_TAGS, type MountedTag } from '../../demo/places';
import { useWorld } from '../useWorld';
import { changeWorld, type World } from '../world';

function nextStep({ scanning, nextScan, door }: World): string {
  if (scanning) {
    return 'The phone is waiting for a tag. Pick one.';
  }
  return nextScan === 'read'
    ? `You are at ${door.address}. Tap “Scan facility tag”.`
    : 'Tap “Scan facility tag”, then pick a door to stand at.';
}

export function TagsCard(): ReactElement {
  const world = useWorld();

  const holding = (door: MountedTag) => ({
    title: `${door.address} · ${door.nfcUid}`,
    'aria-pressed':
      world.nextScan === 'read' && world.door.nfcUid === door.nfcUid,
    onClick: () => changeWorld({ door, nextScan: 'read' }),
  });

  return (
    <section className="card" data-wanted={world.scanning}>
      <h2 data-step="2">Hold a tag to the phone</h2>
      <p role="status">{nextStep(world)}</p>
      <div className="tiles">
        {FACILITY_TAGS.map(tag => (
          <button key={tag.nfcUid} {...holding(tag)}>
            {tag.name}
          </button>
        ))}
      </div>
      <div className="row">
        <small>Blank tag</small>
        {BLANK_TAGS.map((tag, index) => (
          <button key={tag.nfcUid} aria-label={tag.name} {...holding(tag)}>
            {index + 1}
          </button>
        ))}
        <span className="gap" />
        <button
          disabled={!world.scanning}
          onClick={() => changeWorld({ nextScan: 'timedOut' })}
        >
          Time out
        </button>
        <button
          disabled={!world.scanning}
          onClick={() => changeWorld({ nextScan: 'failed' })}
        >
          Bad read
        </button>
      </div>
    </section>
  );
}
