import { createRoot } from 'react-dom/client';
import { PreviewPage } from './PreviewPage';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(<PreviewPage />);
