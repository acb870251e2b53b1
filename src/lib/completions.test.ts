import { buildCollection } from '../../test-support/builders';
import { listCompletions } from './completions';

const collections = [
  buildCollection('khmer', [['angkor-wat', 'bayon'], ['koh-ker']]),
  buildCollection('temples', [['bayon'], ['borobudur']]),
];

test.each([
  ['angkor-wat', ['angkor-wat', 'koh-ker'], []],
  ['koh-ker', ['koh-ker'], ['chapter:khmer-2']],
  ['bayon', ['angkor-wat', 'koh-ker', 'bayon'], ['chapter:khmer-1', 'collection:khmer', 'chapter:temples-1']],
])('%s, with %j visited, completes %j', (placeId, visitedPlaceIds, expectedIds) => {
  expect(listCompletions(collections, new Set(visitedPlaceIds), placeId).map(({ id }) => id)).toEqual(expectedIds);
});
