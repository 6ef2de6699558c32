import { createRoot } from 'react-dom/client';
import { applyLook } from '../look';
import { DevPage } from './DevPage';

applyLook();
createRoot(document.getElementById('root') as HTMLElement).render(<DevPage />);
