export function SvgMapView() {
  return null;
}
