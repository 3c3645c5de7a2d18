import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import colors from './colors.json';
import { shieldLastTap } from './components/secondTap';
import TapShield from './components/TapShield';
import { DataContext } from './hooks/useData';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };

// React Query would pause while the platform says "offline". The database needs no network, and a screen
// would rather hear at once that the server is out of reach.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

// With its usual timer, an answer often misses the frame that it was ready for.
notifyManager.setScheduler(queueMicrotask);

const Providers = ({ data, initialState, children }) => {
  const [client] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));

  // What one user read from the server is not for the next one.
  useEffect(
    () =>
      data.session.state.subscribe(
        ({ user }, before) => before.user && user?.id !== before.user.id && client.clear(),
      ),
    [client, data],
  );

  return (
    <DataContext value={data}>
      <QueryClientProvider client={client}>
        <TapShield>
          <NavigationContainer theme={THEME} initialState={initialState} onStateChange={shieldLastTap}>
            {children}
          </NavigationContainer>
        </TapShield>
      </QueryClientProvider>
    </DataContext>
  );
};

export default Providers;
