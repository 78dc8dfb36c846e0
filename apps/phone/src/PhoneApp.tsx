import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './features/shell/AppProviders';
import { routeContext } from './routeContext';
import type { PhoneServices } from './services/PhoneServices';

export function PhoneApp({ services }: { services: PhoneServices }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
