import {
  useCallback,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { DEVICES, screenOf, type Device } from '../devices';
import { useWorld } from '../useWorld';
import { changeWorld } from '../world';

interface Props {
  frame: RefObject<HTMLIFrameElement | null>;
}

function startAfresh(): void {
  sessionStorage.clear();
  window.location.reload();
}

/** The device at its true size in points, scaled down where the window is smaller. */
export function Stage({ frame }: Props): ReactElement {
  const { device, landscape } = useWorld();
  const screen = screenOf(device, landscape);
  const [room, setRoom] = useState(screen);
  const scale = Math.min(
    1,
    room.width / screen.width,
    room.height / screen.height,
  );

  const measure = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setRoom(element.getBoundingClientRect()),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return (
    <main className="stage">
      <div className="toolbar">
        <div role="group" aria-label="Device">
          {Object.entries(DEVICES).map(([key, { label }]) => (
            <button
              key={key}
              aria-pressed={key === device}
              onClick={() => changeWorld({ device: key as Device })}
            >
              {label}
            </button>
          ))}
        </div>
        <div>
          <button onClick={() => changeWorld({ landscape: !landscape })}>
            Rotate
          </button>
          <button
            onClick={() => frame.current?.contentWindow?.location.reload()}
          >
            Restart app
          </button>
          <button onClick={startAfresh}>Erase device</button>
        </div>
      </div>
      <div className="room" ref={measure}>
        <iframe
          ref={frame}
          title="Doorpost"
          src="/phone.html"
          className={device}
          style={{ ...screen, scale }}
        />
      </div>
    </main>
  );
}
