export const NEW_PLACE_ROUTE = '/my-places/new';

export function getPlaceFormRoute(placeId: string): string {
  return `/my-places/${placeId}/edit`;
}

export function getReviewFormRoute(poiId: string): string {
  return `/reviews/${poiId}`;
}
