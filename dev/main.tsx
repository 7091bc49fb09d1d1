import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './frame/frame.css';
import { PreviewPanel } from './frame/PreviewPanel';
import { createPreviewServices } from './services/previewServices';

const services = createPreviewServices();

createRoot(document.getElementById('root')!).render(
  <>
    <main className="phone">
      <App services={services} />
    </main>
    <PreviewPanel services={services} />
  </>,
);
