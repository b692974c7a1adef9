import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppearanceProvider } from '../../context/AppearanceProvider';
import { useServices } from '../../context/ServicesContext';
import { preferredLanguage } from '../../i18n/languages';
import { type AppStore, openStore } from '../../store/openStore';
import { startWatchers } from '../../store/watchers';
import { FailureState } from '../common/ErrorBoundary';

/** Shows its children once the stored diary is open, and a way to retry if it is not. */
export const StoreGate = ({ children }: PropsWithChildren) => {
  const services = useServices();
  const [store, setStore] = useState<AppStore | 'opening' | 'failed'>(
    'opening',
  );

  useEffect(() => {
    if (store === 'opening') {
      openStore(services).then(setStore, () => setStore('failed'));
      return;
    }
    services.hideSplash();
    return store === 'failed' ? undefined : startWatchers(store);
  }, [services, store]);

  if (store === 'opening') {
    return null;
  }
  if (store === 'failed') {
    return (
      <AppearanceProvider
        theme="system"
        language={preferredLanguage(services.locale().languageCodes)}
      >
        <FailureState kind="unreadable" onRetry={() => setStore('opening')} />
      </AppearanceProvider>
    );
  }
  return <Provider store={store}>{children}</Provider>;
};
