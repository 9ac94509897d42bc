import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider, type Services } from './services';

const routeContext = require.context('./app');

interface AppProps {
  readonly services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
