import { screen } from '@testing-library/react-native';

import { CameraPermissionError, pickPhoto, recoverPhoto } from '@/services/photo-picker';
import { getPhotoPath } from '@/services/visit-photos';

import { buildUser, buildVisit } from '../../../test-support/builders';
import { getTravel, listVisits, openVisitForm, pressControl, typeNote } from '../../../test-support/visit-form';

jest.mock('@/services/photo-picker', () => ({
  CameraPermissionError: class extends Error {},
  pickPhoto: jest.fn(async () => 'file:///cache/picked.jpg'),
  recoverPhoto: jest.fn(async () => 'file:///cache/recovered.jpg'),
}));

test('replaces a photo with a copy under a new key', async () => {
  const user = buildUser();
  const { services } = await openVisitForm({ user, visits: [buildVisit('bayon', { photoKey: 'old' })] }, /March 2025/);

  await pressControl('Choose another photo');
  await pressControl('Save visit');

  const [{ photoKey }] = listVisits();
  expect(photoKey).not.toBe('old');
  expect(services.files.copyFile).toHaveBeenCalledWith('file:///cache/picked.jpg', getPhotoPath(user.id, photoKey));
});

test('removes a photo', async () => {
  await openVisitForm({ visits: [buildVisit('bayon', { photoKey: 'old' })] }, /March 2025/);

  await pressControl('Remove photo');
  await pressControl('Save visit');

  expect(getTravel().operations).toMatchObject([{ kind: 'setPhoto', visit: { photoKey: null } }]);
});

test('keeps a photo that was never downloaded when the note is edited', async () => {
  await openVisitForm({ visits: [buildVisit('bayon', { photoKey: 'remote' })] }, /March 2025/);

  typeNote('Edited offline');
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ note: 'Edited offline', photoKey: 'remote' }]);
});

test('shows a failed save, and saves everything on the next attempt', async () => {
  const { services } = await openVisitForm();
  jest.mocked(services.files.copyFile).mockRejectedValueOnce(new Error('ENOSPC'));
  typeNote('Sunrise');
  await pressControl('Choose photo');

  await pressControl('Save visit');
  expect(screen.getByText(/The visit wasn’t saved/)).toBeVisible();
  await pressControl('Save visit');

  expect(listVisits()).toMatchObject([{ note: 'Sunrise', photoKey: expect.any(String) }]);
});

test('offers the system settings when the camera is denied', async () => {
  jest.mocked(pickPhoto).mockRejectedValueOnce(new CameraPermissionError());
  await openVisitForm();

  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('recovers the photo when the app was killed while the camera was open', async () => {
  const user = buildUser();
  jest.mocked(pickPhoto).mockReturnValueOnce(new Promise(() => undefined));
  await openVisitForm({ user });
  await pressControl('Take photo');
  expect(recoverPhoto).not.toHaveBeenCalled();
  screen.unmount();

  const { services } = await openVisitForm({ user }, /Unfinished visit/);
  await pressControl('Save visit');

  expect(services.files.copyFile).toHaveBeenCalledWith('file:///cache/recovered.jpg', expect.any(String));
});
