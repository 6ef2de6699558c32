import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { startClient, type Client } from './data/client';
import { TypesetterContext } from './features/reading/TypesetterContext';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { FailureScreen } from './navigation/FailureScreen';
import { SignedIn } from './navigation/SignedIn';
import { SignedOut } from './navigation/SignedOut';
import type { Platform } from './platform';
import { AccountContext, ClientContext, PlatformContext, usePlatform } from './session/contexts';
import { Loading } from './ui/Loading';
import { TapShield } from './ui/TapShield';
import { TextScaleContext } from './ui/textScale';
import { useTheme } from './ui/theme';
import { Toast } from './ui/Toast';

export function App({ platform }: { platform: Platform }): ReactElement {
  const { colors, dark } = useTheme();
  const textScale = platform.useTextScale();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformContext value={platform}>
        <TypesetterContext value={platform.typesetter}>
          <TextScaleContext value={textScale}>
            <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
            <View style={{ flex: 1, backgroundColor: colors.ground }}>
              <StartUp />
              <Toast />
              <TapShield />
            </View>
          </TextScaleContext>
        </TypesetterContext>
      </PlatformContext>
    </SafeAreaProvider>
  );
}

function StartUp(): ReactElement {
  const platform = usePlatform();
  const [client, setClient] = useState<Client | 'starting' | 'failed'>('starting');
  useEffect(() => {
    if (client !== 'starting') return;
    startClient(platform, platform.defaultServerUrl).then(setClient, () => setClient('failed'));
  }, [client, platform]);

  if (client === 'starting') return <Loading label="Opening…" />;
  if (client === 'failed') {
    return (
      <FailureScreen
        title="Can't open your questions"
        message="This phone's storage could not be read. Nothing was deleted. Free some space and try again."
        onRetry={() => setClient('starting')}
      />
    );
  }
  return (
    <ErrorBoundary>
      <Session client={client} />
    </ErrorBoundary>
  );
}

function Session({ client }: { client: Client }): ReactElement {
  const account = useStore(client.store, (state) => state.account);
  return (
    <ClientContext value={client}>
      <AccountContext value={account}>{account ? <SignedIn /> : <SignedOut />}</AccountContext>
    </ClientContext>
  );
}
