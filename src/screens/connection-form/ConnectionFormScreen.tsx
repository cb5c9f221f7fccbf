import { useRoute, useNavigation, type RouteProp } from '@react-navigation/native';

import type { ConnectionFormInput } from '@/core/connection';
import { findConnection } from '@/features/connections/store';
import { vault } from '@/features/services';
import type { RootRoutes } from '@/navigation/routes';
import { Await, Screen, useLoaded } from '@/ui';

import { ConnectionForm } from './ConnectionForm';

const blank: ConnectionFormInput = {
  name: '',
  host: '',
  port: '5432',
  database: 'postgres',
  user: '',
  password: '',
  sslMode: 'verify-full',
  requireChannelBinding: false,
  passwordSaved: true,
};

export function ConnectionFormScreen() {
  const navigation = useNavigation();
  const earlier = findConnection(
    useRoute<RouteProp<RootRoutes, 'ConnectionForm'>>().params?.connectionId,
  );
  const password = useLoaded(
    earlier?.id ?? null,
    async () => (await vault.read(earlier?.id ?? '')) ?? '',
  );
  if (!earlier) return <ConnectionForm initial={blank} />;
  if (password.value !== undefined)
    return (
      <ConnectionForm
        earlier={earlier}
        initial={{ ...earlier, port: String(earlier.port), password: password.value }}
      />
    );
  return (
    <Screen title="Edit connection" onBack={navigation.goBack}>
      <Await loaded={password} what="the password">
        {() => null}
      </Await>
    </Screen>
  );
}
