import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/context/ServicesContext';
import type { Services } from '@/services/types';

const routes = require.context('../app');

type Props = { services: Services };

export function App({ services }: Props) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
