import { skipToken, useQuery } from '@tanstack/react-query';

import { getPhotoPath, loadPhotoUri } from '@/services/visit-photos';
import { useAccount } from '@/store/use-account';
import { useIsOffline } from '@/store/use-connection';

import { useServices } from './use-services';

/** Returns the local URI of a visit's photo. A photo that is already on the device is there in the first render. */
export function usePhotoUri(photoKey: string): { uri: string | null; isError: boolean } {
  const { files } = useServices();
  const userId = useAccount((state) => state.account?.userId);
  const isOffline = useIsOffline();
  const { data, isError } = useQuery({
    // With isOffline in the key, a failed download repeats as soon as the server answers again.
    queryKey: ['visit-photo', userId, photoKey, isOffline],
    queryFn: userId ? () => loadPhotoUri(files, userId, photoKey) : skipToken,
    initialData: () => (userId && files.getUri(getPhotoPath(userId, photoKey))) ?? undefined,
    staleTime: Infinity,
    // Signing out deletes the file, so its URI must not outlive the component.
    gcTime: 0,
  });
  return { uri: data ?? null, isError };
}
