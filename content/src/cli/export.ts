import { mapPack } from '@travel-safety/content/map-pack';
import { pack } from '@travel-safety/content/pack';
import { listMapPlaces, readMapDataPlaces } from '@travel-safety/domain/map/places';
import { toFeatureCollection } from '../geojson';

const collection = toFeatureCollection(pack.zones, listMapPlaces(pack.places, readMapDataPlaces(mapPack)));
console.log(JSON.stringify({ ...collection, attribution: 'Positions © OpenStreetMap contributors (ODbL)' }));
