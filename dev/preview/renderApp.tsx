import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewDevice } from './device/createPreviewDevice';

export async function renderApp(root: HTMLElement): Promise<void> {
  document.body.classList.toggle('has-insets', new URLSearchParams(location.search).has('insets'));
  const [{ device, controls }] = await Promise.all([
    createPreviewDevice(),
    ...[...document.fonts].map(font => font.load()),
  ]);
  window.foilioPreview = controls;
  createRoot(root).render(<App device={device} />);
}
