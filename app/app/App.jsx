import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import GestureRoot from './components/GestureRoot';
import StartFailure from './components/StartFailure';
import Navigator from './Navigator';
import Providers from './Providers';
import { startUp } from './startUp';

const App = () => {
  const [{ data, error }, setStart] = useState({});

  useEffect(() => {
    startUp().then(
      (opened) => setStart({ data: opened }),
      (failure) => setStart({ error: failure }),
    );
  }, []);

  if (!data && !error) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {data ? (
          <Providers data={data}>
            <Navigator />
          </Providers>
        ) : (
          <StartFailure error={error} />
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
};

export default App;
