import type { SignInResponse } from '@foilio/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import { createApiClient } from '../../core/api/apiClient';
import { useDevice, type DeviceServices } from '../../core/device/DeviceServices';
import type { SocialProvider } from '../../core/device/identity.types';
import { saveCredentials } from '../account/credentials';

async function signIn(device: DeviceServices, path: string, body: object): Promise<void> {
  const { data } = await createApiClient(device.configuration.serverUrl).post<SignInResponse>(
    path,
    body,
  );
  await saveCredentials(device, data);
}

export function useRequestCode() {
  const { configuration } = useDevice();
  return useMutation({
    mutationFn: (email: string) =>
      createApiClient(configuration.serverUrl).post('/auth/code', { email }),
    meta: { handlesError: true },
  });
}

export function useVerifyCode(email: string) {
  const device = useDevice();
  return useMutation({
    mutationFn: (code: string) => signIn(device, '/auth/verify', { email, code }),
    meta: { handlesError: true },
  });
}

export function useSocialSignIn() {
  const device = useDevice();
  return useMutation({
    async mutationFn(provider: SocialProvider) {
      const request = await device.socialSignIn.signIn(provider);
      if (request) await signIn(device, '/auth/social', request);
    },
    meta: { handlesError: true },
  });
}
