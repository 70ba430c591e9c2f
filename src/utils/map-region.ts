const MIN_SPAN_DEGREES = 0.012;
const PADDING_FACTOR = 1.8;

/** Returns a region that frames `points`, with room around them. */
export function calculateMapRegion(points: { lat: number; lng: number }[]) {
  const [latitude, latitudeDelta] = calculateAxis(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = calculateAxis(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function calculateAxis(values: number[]): [centre: number, span: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES)];
}
