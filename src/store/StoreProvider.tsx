import { useEffect, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../services/ServicesContext';
import { StoreContext } from './hooks';
import { Store } from './store';

export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const { analyzer, storage, system } = useServices();
  const store = useMemo(() => new Store(storage, analyzer.dataVersion), [storage, analyzer.dataVersion]);
  const { furiganaOn, furiganaMinGrade } = useSyncExternalStore(store.subscribe, () => store.getSettings());

  useEffect(() => {
    system.shareFuriganaSettings({ furiganaOn, furiganaMinGrade });
  }, [system, furiganaOn, furiganaMinGrade]);

  return <StoreContext value={store}>{children}</StoreContext>;
}
