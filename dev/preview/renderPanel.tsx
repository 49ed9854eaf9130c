import { createRoot } from 'react-dom/client';

import { PreviewPage } from './panel/PreviewPage';

const MIN_PANEL_WIDTH_PX = 760;

if (window.innerWidth < MIN_PANEL_WIDTH_PX) {
  window.location.replace('app.html');
} else {
  createRoot(document.getElementById('root')!).render(<PreviewPage />);
}
