import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { startServices } from '../services/createServices';

const ServicesContext = createContext(null);

// Queries read the local database, so they need no network, no retry, and no cache beyond the mounted screens.
const LOCAL_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 };

/** Provides the services, runs their background work, and refreshes the screens' queries after each notebook change. */
export function ServicesProvider({ services, children }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: LOCAL_OPTIONS, mutations: LOCAL_OPTIONS } }),
  );

  useEffect(() => services.notebook.subscribe(() => queryClient.invalidateQueries()), [services, queryClient]);
  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** Returns the object that createServices builds. */
export function useServices() {
  return useContext(ServicesContext);
}
