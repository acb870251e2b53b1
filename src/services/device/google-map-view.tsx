export function GoogleMapView() {
  return null;
}
