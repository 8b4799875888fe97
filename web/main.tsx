import { createRoot } from 'react-dom/client';
import { App } from '../src/shell/App';
import { keepForOffline } from './keepForOffline';

createRoot(document.getElementById('root')!).render(<App />);
keepForOffline();
