import { createRoot } from 'react-dom/client';
import { applyColours } from '../colours';
import { DevPage } from './DevPage';

applyColours();
createRoot(document.getElementById('root') as HTMLElement).render(<DevPage />);
