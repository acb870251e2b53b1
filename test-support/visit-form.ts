import { fireEvent, screen } from '@testing-library/react-native';

import type { VisitRecord } from '@/lib/types';
import { useAccount } from '@/store/use-account';

import { buildUser } from './builders';
import type { ApiHandlers } from './mock-api';
import { advanceTime, renderApp } from './render-app';

export const EMPTY_SYNC_PAGE = { visits: [], saves: [], cursor: 0, hasMore: false, reset: false };

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1);
}

export function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

export function getTravel() {
  return useAccount.getState().account.travel.getState();
}

export function listVisits() {
  return [...getTravel().visitById.values()];
}

/** Opens Bayon as a signed-in user and presses `buttonName`: Log visit, or the date of a visit to edit. */
export async function openVisitForm(
  options: Parameters<typeof renderApp>[1] = {},
  buttonName: string | RegExp = 'Log visit',
) {
  const app = await renderApp('/places/bayon', { user: buildUser(), ...options });
  await pressControl(buttonName);
  return app;
}

/** Has the running app pull `visit` through `api`, as if another device had written it. */
export async function receiveVisit(api: ApiHandlers, visit: VisitRecord) {
  api['GET /sync'] = () => ({ ...EMPTY_SYNC_PAGE, visits: [visit], cursor: visit.version });
  void useAccount.getState().account.requestSync();
  await advanceTime(1);
}
