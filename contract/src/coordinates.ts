import { createParsedTextSchema } from './common';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Reads a latitude and longitude as a map app copies them: `25.0330, 121.5654`. */
function parseCoordinates(text: string): Coordinates | null {
  const match = /^\(?(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)\)?$/.exec(
    text.normalize('NFKC').trim(),
  );
  const lat = Number(match?.[1]);
  const lng = Number(match?.[2]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates(coordinates: Coordinates | null | undefined): string {
  return coordinates ? `${coordinates.lat}, ${coordinates.lng}` : '';
}

export const coordinatesSchema = createParsedTextSchema(parseCoordinates, 'invalidCoordinates');
