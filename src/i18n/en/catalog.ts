export const catalog = {
  search: 'Search journeys and places',
  all: 'All',
  free: 'Free',
  continue: 'Continue',
  nextPlace: 'Next: {{title}}',
  places: 'Places',
  noMatchTitle: 'Nothing matches “{{query}}”',
  noMatchMessage: 'Try a place, a town or a country, in English or Ukrainian.',
  showAll: 'Show all journeys',
  emptyTitle: 'No journeys here yet',
  connectTitle: 'Connect to load journeys',
  connectMessage: 'After that, they stay on this phone.',
};
