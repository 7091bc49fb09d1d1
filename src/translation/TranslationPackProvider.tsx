import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useRequiredContext } from '../lib/useRequiredContext';
import { useForegroundRefresh } from '../lib/useForegroundRefresh';
import { hasErrorCode } from '../services/serviceError';
import { useServices } from '../services/ServicesContext';
import type { Language, PackStatus } from '../services/translator';
import { useSettings } from '../store/hooks';

/** Neither platform reports download progress or completion, so the status is polled. */
const POLL_INTERVAL_MS = 1000;
const CONNECTION_POLL_INTERVAL_MS = 3000;

const OFFLINE_MESSAGE = 'Connect once to download the language pack';
const DOWNLOAD_FAILED_MESSAGE =
  "The download didn't finish. Check your connection and free space, then try again.";

interface PackState {
  /** Undefined until the first status query settles. */
  status?: PackStatus;
  isRequestPending?: boolean;
  isOffline?: boolean;
  hasDownloadFailed?: boolean;
}

/** The language pack for the current target language. */
interface TranslationPack extends Pick<PackState, 'status'> {
  /** The reason that the pack is still missing, if there is one. */
  errorMessage: string | undefined;
  languages: Language[];
  languageName: string;
  downloadPack(): Promise<void>;
  refreshStatus(): Promise<void>;
}

function getErrorMessage({ isOffline, hasDownloadFailed }: PackState): string | undefined {
  if (isOffline) {
    return OFFLINE_MESSAGE;
  }
  return hasDownloadFailed ? DOWNLOAD_FAILED_MESSAGE : undefined;
}

const TranslationPackContext = createContext<TranslationPack | null>(null);

export function TranslationPackProvider({ children }: { children: ReactNode }): ReactElement {
  const { translator } = useServices();
  const { targetLang } = useSettings();
  const [languages, setLanguages] = useState<Language[]>([]);
  // Keyed by language, so that a late result never applies to a different target.
  const [packStates, setPackStates] = useState<Record<string, PackState>>({});
  const packState = packStates[targetLang] ?? {};
  const status =
    packState.isRequestPending && packState.status !== 'ready' ? 'downloading' : packState.status;

  const updatePackState = useCallback(
    (changes: PackState) =>
      setPackStates(states => ({ ...states, [targetLang]: { ...states[targetLang], ...changes } })),
    [targetLang],
  );

  const refreshStatus = useCallback(async () => {
    try {
      const [nextStatus, isOnline] = await Promise.all([
        translator.status(targetLang),
        translator.isOnline(),
      ]);
      updatePackState({ status: nextStatus, isOffline: !isOnline });
    } catch {
      // The download prompt appears, and its button repeats the query.
      updatePackState({ status: 'notDownloaded' });
    }
  }, [translator, targetLang, updatePackState]);

  async function downloadPack(): Promise<void> {
    updatePackState({ isRequestPending: true, hasDownloadFailed: false });
    const failure = await translator.download(targetLang).then(
      (): PackState => ({}),
      (error): PackState =>
        hasErrorCode(error, 'offline') ? { isOffline: true } : { hasDownloadFailed: true },
    );
    await refreshStatus();
    updatePackState({ ...failure, isRequestPending: false });
  }

  useEffect(() => {
    translator.listLanguages().then(setLanguages, () => setLanguages([]));
  }, [translator]);

  useForegroundRefresh(refreshStatus);

  useEffect(() => {
    if (status !== 'downloading') {
      return undefined;
    }
    const timer = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, refreshStatus]);

  const isAwaitingConnection = status === 'notDownloaded' && packState.isOffline;
  useEffect(() => {
    if (!isAwaitingConnection) {
      return undefined;
    }
    const timer = setInterval(async () => {
      if (await translator.isOnline().catch(() => false)) {
        updatePackState({ isOffline: false });
      }
    }, CONNECTION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAwaitingConnection, translator, updatePackState]);

  const languageName =
    languages.find(language => language.code === targetLang)?.name ?? targetLang.toUpperCase();
  const errorMessage = status === 'notDownloaded' ? getErrorMessage(packState) : undefined;
  const pack = { status, errorMessage, languages, languageName, downloadPack, refreshStatus };
  return <TranslationPackContext value={pack}>{children}</TranslationPackContext>;
}

export function useTranslationPack(): TranslationPack {
  return useRequiredContext(TranslationPackContext, 'useTranslationPack requires a TranslationPackProvider');
}
