import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getApiUrl, simulatedDevice } from '../simulated-device';
import { reinstallApp } from '../stand-ins/storage';
import { ClockControls } from './clock-controls';
import { DeviceCheckbox, DeviceSelect } from './device-inputs';
import { EventLog } from './event-log';
import { PositionControls } from './position-controls';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function DevicePanel(): ReactElement {
  const storeAccount = useStore(simulatedDevice, (device) => device.storeAccount);
  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <fieldset>
        <legend>Position</legend>
        <PositionControls />
        <DeviceSelect label="Permission" field="locationPermission" options={PERMISSIONS} />
        <DeviceSelect label="Accuracy, m" field="accuracyM" options={[12, 80, 300, 1500]} />
        <DeviceSelect label="Age, min" field="fixAgeMinutes" options={[0, 5, 40]} />
        <DeviceCheckbox label="GPS responds" field="isGpsResponsive" />
      </fieldset>
      <fieldset>
        <legend>Time, shared with the dev server</legend>
        <ClockControls />
        <DeviceSelect label="Phone clock error, min" field="clockSkewMinutes" options={[-60, 0, 60]} />
      </fieldset>
      <fieldset>
        <legend>Network and system</legend>
        <DeviceCheckbox label="Online" field="isOnline" />
        <DeviceSelect
          label="SMS composer"
          field="composerResult"
          options={['unknown', 'sent', 'cancelled', 'error']}
        />
        <DeviceSelect label="Notifications" field="notificationPermission" options={PERMISSIONS} />
        <DeviceCheckbox label="Exact alarms" field="isNotificationTimingExact" />
        <DeviceSelect label="Battery, %" field="batteryPercent" options={[80, 15, 3, null]} />
        <DeviceSelect label="Text size" field="fontScale" options={[1, 1.3, 1.5, 2]} />
        <button onClick={reinstallApp}>Reinstall the app</button>
        <a href={`${getApiUrl()}/dev`} target="_blank" rel="noreferrer">
          Server outbox
        </a>
      </fieldset>
      <fieldset>
        <legend>Sandbox store</legend>
        <DeviceSelect label="Account" field="storeAccount" options={['first', 'second']} />
        <DeviceSelect
          label="Payment"
          field="paymentResult"
          options={['paid', 'pending', 'cancelled', 'error']}
        />
        <a href={`${getApiUrl()}/dev/store/${storeAccount}`} target="_blank" rel="noreferrer">
          Approve, cancel or refund
        </a>
      </fieldset>
      <EventLog />
    </aside>
  );
}
