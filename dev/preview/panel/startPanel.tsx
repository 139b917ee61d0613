import { createRoot } from 'react-dom/client';
import { readOptions } from '../options';
import { Panel } from './Panel';

export async function startPanel(): Promise<void> {
  document.documentElement.className = 'panel-page';
  createRoot(document.getElementById('root')!).render(
    <Panel initialOptions={await readOptions()} />,
  );
}
