import { startAddressWorker } from '../src/platform/photoAddresses.web';
import { startUp } from '../src/shell/startUp';
import { keepForOffline } from './keepForOffline';

// This file is small, so SQLite's worker and the fonts get going while the screens' code is still loading.
void startUp();
startAddressWorker();
for (const font of document.fonts) if (font.unicodeRange === 'U+0-10FFFF') void font.load().catch(() => null);
void import('./showApp');
keepForOffline();
