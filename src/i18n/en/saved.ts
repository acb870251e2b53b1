export const saved = {
  emptyTitle: 'Save places you want to see.',
  guestMessage: 'Sign in to keep a list for your next trip.',
  otherPlaces: 'Other places',
  remove: 'Remove',
  removed: '{{title}} removed',
  exportGpx: 'Export to GPX',
  exportHint: 'Export to GPX to see these places in an offline map app.',
  exportName: 'Vikha: saved places',
};
