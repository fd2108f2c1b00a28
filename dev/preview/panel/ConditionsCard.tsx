import { DAY, HOUR, MINUTE } from '@doorpost/domain';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { STORE_STATES } from '../../standIns/billing';
import { usePhoneTime, useWorld } from '../useWorld';
import { changeWorld, USUAL_WORLD, type World } from '../world';

type Condition = 'nfc' | 'connection' | 'position' | 'store' | 'storage';

const CHOICES: { [Key in Condition]: Record<World[Key], string> } = {
  connection: {
    online: 'Online',
    offline: 'Offline',
    serverSilent: 'Server silent',
  },
  nfc: { on: 'On', off: 'Switched off', unsupported: 'Not built in' },
  position: {
    atDoor: 'At the door',
    farAway: '2 km away',
    poor: 'Poor fix',
    noSignal: 'No signal',
    off: 'Switched off',
    denied: 'No permission',
    approximate: 'Approximate',
    mocked: 'Mocked',
  },
  storage: { working: 'Working', full: 'Full', unreadable: 'Cannot be read' },
  store: STORE_STATES,
};

// Past the longest wait for a retry, the life of a tag read and the offline grace.
const CLOCK_JUMPS = {
  '+30 min': 30 * MINUTE,
  '+13 h': 13 * HOUR,
  '+8 days': 8 * DAY,
};

function Choice({ label, of }: { label: string; of: Condition }): ReactElement {
  const value = useWorld()[of];
  return (
    <label>
      <small>{label}</small>
      <select
        value={value}
        data-unusual={value !== USUAL_WORLD[of]}
        onChange={({ target }) => changeWorld({ [of]: target.value })}
      >
        {Object.entries(CHOICES[of]).map(([choice, text]) => (
          <option key={choice} value={choice}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function ConditionsCard(): ReactElement {
  const { clockOffset } = useWorld();
  const time = usePhoneTime();
  return (
    <section className="card">
      <h2>Change the conditions</h2>
      <div className="tiles">
        <Choice label="Connection" of="connection" />
        <Choice label="NFC" of="nfc" />
        <Choice label="Position" of="position" />
        <Choice label="Storage" of="storage" />
        <Choice label="App store" of="store" />
      </div>
      <div className="row">
        <div className="gap">
          <small>Phone’s clock</small>
          {format(time, 'EEE d MMM, HH:mm')}
        </div>
        {Object.entries(CLOCK_JUMPS).map(([label, jump]) => (
          <button
            key={label}
            onClick={() => changeWorld({ clockOffset: clockOffset + jump })}
          >
            {label}
          </button>
        ))}
        <button
          disabled={clockOffset === 0}
          onClick={() => changeWorld({ clockOffset: 0 })}
        >
          Now
        </button>
      </div>
    </section>
  );
}
