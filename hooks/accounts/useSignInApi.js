import { useMemo } from 'react';
import { createSignInApi } from '../../lib/accounts/createSignInApi';
import { useServices } from '../../providers/ServicesProvider';

export function useSignInApi() {
  const services = useServices();
  return useMemo(() => createSignInApi(services), [services]);
}
