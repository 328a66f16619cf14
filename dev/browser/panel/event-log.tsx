import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { simulatedDevice } from '../simulated-device';
import { tapNotification } from '../stand-ins/notifications';

export function EventLog(): ReactElement {
  const events = useStore(simulatedDevice, (device) => device.events);
  const newestFirst = events.filter((event) => event.kind !== 'haptics').reverse();
  return (
    <section>
      <h2>Given to the dialler, SMS composer and notifications</h2>
      {newestFirst.length === 0 && <p>Nothing yet.</p>}
      {newestFirst.map(({ kind, target, text, route }, index) => (
        <p key={index} className="event">
          <strong>
            {kind} {target}
          </strong>
          {text} {route && <button onClick={() => tapNotification(route)}>Open</button>}
        </p>
      ))}
    </section>
  );
}
