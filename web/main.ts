import './zodConfig';
import { createBrowserPlatform } from '../src/infrastructure/browser/browserPlatform';
import { MenkouApp } from '../src/runtime/menkouApp';
import { renderApp } from './renderApp';

const app = new MenkouApp(createBrowserPlatform());
app.start();
renderApp(app);
