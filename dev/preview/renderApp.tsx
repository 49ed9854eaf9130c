import './phone.css';

import { createRoot } from 'react-dom/client';

import App from '@app/App';

import { createFakeServices } from '../fakes';
import { SwitchedWebSocket } from '../fakes/network';
import { SystemBars } from './SystemBars';

window.WebSocket = SwitchedWebSocket;

const services = await createFakeServices();
const isInPhoneFrame = window.parent !== window;

createRoot(document.getElementById('root')!).render(
  <>
    <div className="phone-window">
      <App services={services} config={{ apiUrl: window.location.origin }} />
    </div>
    {isInPhoneFrame && <SystemBars />}
  </>,
);
