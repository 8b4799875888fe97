import { createRoot } from 'react-dom/client';
import { App } from '../src/shell/App';
import { preloadScreensAt } from '../src/shell/linking';
import { moveFocusByArrow } from './arrowKeys';

addEventListener('keydown', moveFocusByArrow);
void preloadScreensAt(location.pathname);
createRoot(document.getElementById('root')!).render(<App />);
