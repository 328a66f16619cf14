import { occupiedAreaSchema } from '@travel-safety/domain/content/occupied-area';
import type { ContentPack } from '@travel-safety/domain/content/pack';
import { placeSchema } from '@travel-safety/domain/content/place';
import { zoneSchema } from '@travel-safety/domain/content/zone';
import type { DataReader } from '../check/data-reader';
import { checkOutlines } from '../check/outlines';
import { checkPlacePositions } from '../check/place-positions';
import { checkScoreEvidence } from '../check/score-evidence';

export function compileGeography(
  reader: DataReader,
): Pick<ContentPack, 'zones' | 'places' | 'occupiedAreas'> {
  const zoneRecords = reader.readRecords(reader.listFiles('zones'), zoneSchema);
  const placeRecords = reader.readRecords(reader.listFiles('places'), placeSchema);
  const occupiedRecords = reader.readRecords(['occupied-areas.json'], occupiedAreaSchema);
  const occupiedAreas = occupiedRecords.map(({ value }) => value);
  reader.problems.push(
    ...checkScoreEvidence(zoneRecords),
    ...checkOutlines([...occupiedRecords, ...zoneRecords]),
    ...checkPlacePositions(placeRecords, occupiedAreas),
  );
  return {
    zones: zoneRecords.map(({ value }) => value),
    places: placeRecords.map(({ value }) => value),
    occupiedAreas,
  };
}
