import { createMMKV } from 'react-native-mmkv';

import { buildVisit } from '../../../test-support/builders';
import { TravelActions } from './travel-actions';
import { TravelStore } from './travel-store';

function createActions() {
  const store = new TravelStore(createMMKV({ id: crypto.randomUUID() }));
  return { store, actions: new TravelActions(store, () => crypto.randomUUID(), jest.fn()) };
}

test('queues a month as its first day, as the server stores it', () => {
  const input = buildVisit('bayon', { visitDate: '2025-03-12', datePrecision: 'month' });

  expect(createActions().actions.createVisit('bayon', input).visitDate).toBe('2025-03-01');
});

test('shows the edited note when only the photo of a visit is left on the device', () => {
  const { store, actions } = createActions();
  const visit = actions.createVisit('bayon', buildVisit('bayon', { note: 'First', photoKey: 'photo' }));
  actions.updateVisit(visit, { ...visit, note: 'Edited' });

  store.updateOutbox((outbox) => ({
    ...outbox,
    operations: outbox.operations.filter(({ kind }) => kind === 'setPhoto'),
  }));

  expect(store.state.getState().visitById.get(visit.id)).toMatchObject({ note: 'Edited', photoKey: 'photo' });
});
