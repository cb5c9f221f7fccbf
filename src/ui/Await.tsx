import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Spinner';
import type { Loaded } from './useLoaded';

interface AwaitProps<Value> {
  loaded: Loaded<Value>;
  /** Such as "the databases". */
  what: string;
  children: (value: Value) => ReactNode;
}

/** The loading and error states of `useLoaded`. */
export function Await<Value>({ loaded, what, children }: AwaitProps<Value>) {
  if (loaded.value !== undefined) return children(loaded.value);
  if (loaded.failure === undefined || loaded.loading) return <Loading label={`Reading ${what}`} />;
  return (
    <EmptyState icon={CircleAlert} title={`Could not read ${what}`} hint={loaded.failure}>
      <Button label="Try again" onPress={loaded.reload} />
    </EmptyState>
  );
}
