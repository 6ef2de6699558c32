import { App } from '@sqo/app/App';
import { createRoot } from 'react-dom/client';
import { applyLook } from '../look';
import { setOffline, switches } from '../switches';
import { notices } from './notifications';
import { browserPlatform } from './platform';
import { offerSidewaysWheel } from './sidewaysWheel';

const address = new URLSearchParams(location.search);
const name = address.get('name') ?? 'a';
const textScale = Number(address.get('textScale'));
if (textScale > 0) switches.setState({ textScale });

window.phone = {
  platform: browserPlatform(name),
  notices,
  setOffline: (offline) => setOffline(name, offline),
};

applyLook();
addEventListener('pointerover', offerSidewaysWheel);
createRoot(document.getElementById('root') as HTMLElement).render(
  <App platform={window.phone.platform} />,
);
