import { buildGpx } from './gpx';

const waypoint = { lat: 13.44111, lng: 103.85861, name: 'Байон', description: 'c. 1200', category: 'Angkor' };

test('escapes markup in text', () => {
  expect(buildGpx('Saved', [{ ...waypoint, name: 'Peter & Paul </name>' }])).toContain(
    '<name>Peter &amp; Paul &lt;/name&gt;</name>',
  );
});

test('drops only the characters that XML forbids', () => {
  expect(buildGpx('Saved', [{ ...waypoint, name: 'Байон\u0000\u000b\ud800 🏰' }])).toContain('<name>Байон 🏰</name>');
});

test('writes coordinates without an exponent', () => {
  expect(buildGpx('Saved', [{ ...waypoint, lat: -13.5, lng: 1e-7 }])).toContain(
    '<wpt lat="-13.500000" lon="0.000000">',
  );
});
