import { buildMapsAppUrl } from './directions';

const CHERSONESUS = { lat: 44.61135, lng: 33.49251 };

test('opens Apple Maps on iOS', () => {
  expect(buildMapsAppUrl('ios', CHERSONESUS, 'Chersonesus')).toBe('https://maps.apple.com/?daddr=44.61135,33.49251');
});

test('encodes the parentheses of an Android label', () => {
  expect(buildMapsAppUrl('android', CHERSONESUS, 'Chersonesus (Korsun)')).toBe(
    'geo:0,0?q=44.61135,33.49251(Chersonesus%20%28Korsun%29)',
  );
});
