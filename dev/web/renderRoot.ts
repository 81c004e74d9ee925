import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(element: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The document has no #root element');
  }
  createRoot(container).render(element);
}
