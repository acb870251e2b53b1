import { act, screen } from '@testing-library/react-native';

import { endSession, startSession } from '@/store/use-session';

import { buildUser } from '../../../test-support/builders';
import { advanceTime } from '../../../test-support/render-app';
import { openVisitForm, pressControl, typeNote } from '../../../test-support/visit-form';

const NOTE = 'Half a thought';

test('closes an unchanged form without a question', async () => {
  const { services, getPathname } = await openVisitForm();

  await pressControl('Close');

  expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  expect(getPathname()).toBe('/places/bayon');
});

test('stays open when the user declines to discard', async () => {
  await openVisitForm({ services: { dialogs: { requestConfirmation: async () => false } } });
  typeNote(NOTE);

  await pressControl('Close');

  expect(screen.getByDisplayValue(NOTE)).toBeVisible();
});

test.each(['Close', 'Save visit'])('opens empty again after %s', async (buttonName) => {
  await openVisitForm();
  typeNote(NOTE);

  await pressControl(buttonName);
  expect(screen.queryByText('Unfinished visit')).toBeNull();
  await pressControl('Log visit');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('offers the form on Place after the app was killed', async () => {
  const user = buildUser();
  await openVisitForm({ user });
  typeNote(NOTE);
  screen.unmount();

  await openVisitForm({ user }, /Unfinished visit/);

  expect(screen.getByDisplayValue(NOTE)).toBeVisible();
});

test.each([
  ['restores the note for the same user', true, NOTE],
  ['hides the note from another user', false, ''],
])('signing in after an expired session %s', async (_, isSameUser, expectedNote) => {
  const user = buildUser();
  await openVisitForm({ user });
  typeNote(NOTE);

  act(() => endSession('expired'));
  await advanceTime();
  act(() => startSession({ user: isSameUser ? user : buildUser(), sessionToken: 'new-token' }));
  await advanceTime();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(expectedNote);
});
