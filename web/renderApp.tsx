import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { browserViews } from '../src/infrastructure/browser/browserPlatform';
import type { MenkouApp } from '../src/runtime/menkouApp';
import './app.css';

export function renderApp(app: MenkouApp): void {
  const { store } = app.preferences;
  const updatePageLanguage = () => (document.documentElement.lang = store.getState().language);
  updatePageLanguage();
  store.subscribe(updatePageLanguage);
  createRoot(document.getElementById('root') ?? document.body).render(
    <App app={app} views={browserViews} />,
  );
}
