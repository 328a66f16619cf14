import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type SimulatedDevice, simulatedDevice } from '../simulated-device';

interface DeviceInputProps<Field> {
  label: string;
  field: Field;
}

export function DeviceCheckbox({ label, field }: DeviceInputProps<keyof SimulatedDevice>): ReactElement {
  const isChecked = useStore(simulatedDevice, (device) => device[field] === true);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => simulatedDevice.setState({ [field]: event.target.checked })}
      />
      {label}
    </label>
  );
}

export function DeviceSelect<Field extends keyof SimulatedDevice>({
  label,
  field,
  options,
}: DeviceInputProps<Field> & { options: readonly SimulatedDevice[Field][] }): ReactElement {
  const value = useStore(simulatedDevice, (device) => device[field]);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={(event) => simulatedDevice.setState({ [field]: options[event.target.selectedIndex] })}
      >
        {options.map(String).map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
