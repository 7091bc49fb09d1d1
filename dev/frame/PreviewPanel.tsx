import { useState, type ReactElement } from 'react';
import type { Services } from '../../src/services/services';
import { addSampleHistory } from '../samples/sampleHistory';
import { SAMPLE_PHOTOS } from '../samples/samplePhotos';
import { SAMPLE_TEXTS } from '../samples/sampleTexts';
import { HAS_BROWSER_TRANSLATOR, installBrowserModel } from '../services/browserTranslator';
import { SwitchCheckbox, SwitchSelect } from './SwitchControls';

const PHOTO_LABELS = {
  '': 'A file of yours',
  ...Object.fromEntries(SAMPLE_PHOTOS.map(photo => [photo.url, photo.label])),
};

export function PreviewPanel({ services }: { services: Services }): ReactElement {
  const [clipboardNote, setClipboardNote] = useState('Pick one to put it on the clipboard.');
  const [modelNote, setModelNote] = useState('');

  async function copySample(label: string, text: string): Promise<void> {
    await services.clipboard.writeText(text);
    setClipboardNote(`“${label}” is on the clipboard.`);
  }

  function installModel(): void {
    setModelNote('Installing…');
    installBrowserModel('en').then(
      () => setModelNote('Installed.'),
      () => setModelNote('This browser cannot install it.'),
    );
  }

  function changeStorageAndReload(change: () => void): void {
    change();
    location.reload();
  }

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Sample texts</h2>
      <div className="buttons">
        {SAMPLE_TEXTS.map(({ label, text }) => (
          <button key={label} onClick={() => copySample(label, text)}>
            {label}
          </button>
        ))}
      </div>
      <p>{clipboardNote}</p>

      <h2>Capture</h2>
      <SwitchSelect name="samplePhotoUrl" label="Picked image" optionLabels={PHOTO_LABELS} />
      <SwitchSelect
        name="camera"
        label="Camera access"
        optionLabels={{ allowed: 'Allowed', denied: 'Denied', missing: 'No hardware' }}
      />
      <SwitchSelect
        name="recognizer"
        label="Recognizer"
        optionLabels={{
          normal: 'Local OCR',
          noBoxes: 'No boxes (iOS 17–18)',
          noVerticalText: 'Empty (iOS 16)',
          failing: 'Fails',
        }}
      />

      <h2>Translator</h2>
      <SwitchSelect
        name="packStatus"
        label="Pack state"
        optionLabels={{
          notDownloaded: 'notDownloaded',
          downloading: 'downloading',
          ready: 'ready',
          unsupported: 'unsupported',
        }}
      />
      <SwitchCheckbox name="shouldFailTranslation" label="Translator fails" />
      <p>Without the browser’s on-device model, a stand-in echoes each sentence. {modelNote}</p>
      {HAS_BROWSER_TRANSLATOR && <button onClick={installModel}>Install the browser’s model</button>}

      <h2>Device</h2>
      <SwitchSelect name="platform" label="Platform" optionLabels={{ ios: 'iOS', android: 'Android' }} />
      <SwitchSelect
        name="voice"
        label="Voice"
        optionLabels={{ browser: 'The browser’s', silent: 'Silent stand-in', none: 'None' }}
      />
      <SwitchCheckbox name="isOffline" label="Offline" />
      <SwitchCheckbox name="shouldFailStorage" label="Storage is full" />
      <div className="buttons">
        <button onClick={() => changeStorageAndReload(() => addSampleHistory(services.storage))}>
          Add sample passages
        </button>
        <button onClick={() => changeStorageAndReload(() => localStorage.clear())}>Fresh install</button>
      </div>
    </aside>
  );
}
