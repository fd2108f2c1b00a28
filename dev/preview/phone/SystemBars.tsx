import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { usePhoneTime, useWorld } from '../useWorld';

/** What the system draws over an app, so that anything that strays under it shows. */
export function SystemBars(): ReactElement {
  const time = usePhoneTime();
  const { connection } = useWorld();
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={format(time, 'HH:mm')}>
        <svg width="54" height="12" viewBox="0 0 54 12" fill="currentColor">
          <path
            d="M1.5 8.5v2M6.5 6.5v4M11.5 4v6.5M16.5 1.5v9"
            stroke="currentColor"
            strokeWidth="3"
            strokeLinecap="round"
            opacity={connection === 'offline' ? 0.2 : 1}
          />
          <rect x="28" width="23" height="12" rx="3.5" />
          <rect x="52" y="4" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="home-bar" />
    </div>,
    document.body,
  );
}
