import { formatCoordinates, type LatLng } from '@travel-safety/domain/geo/coordinates';
import { latLngSchema } from '@travel-safety/domain/input/schemas';
import { type ReactElement, useState } from 'react';
import { simulatedDevice } from '../simulated-device';

const PRESET_POSITIONS: Record<string, LatLng> = {
  Tbilisi: { lat: 41.6934, lng: 44.8015 },
  Batumi: { lat: 41.651, lng: 41.636 },
  'Kutaisi airport': { lat: 42.182, lng: 42.465 },
  Mestia: { lat: 43.044, lng: 42.725 },
  'Enguri bridge': { lat: 42.57, lng: 41.85 },
  London: { lat: 51.507, lng: -0.128 },
};

export function PositionControls(): ReactElement {
  const [text, setText] = useState(() => formatCoordinates(simulatedDevice.getState().position));
  const [isValid, setValid] = useState(true);

  function updatePosition(coordinatesText: string): void {
    const [lat, lng] = coordinatesText.split(',').map(parseFloat);
    const position = latLngSchema.safeParse({ lat, lng });
    setText(coordinatesText);
    setValid(position.success);
    if (position.success) simulatedDevice.setState({ position: position.data });
  }

  return (
    <>
      {Object.entries(PRESET_POSITIONS).map(([name, position]) => (
        <button key={name} onClick={() => updatePosition(formatCoordinates(position))}>
          {name}
        </button>
      ))}
      <label>
        Latitude, longitude
        <input
          value={text}
          aria-invalid={!isValid}
          onChange={(event) => updatePosition(event.target.value)}
        />
      </label>
    </>
  );
}
