import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';

export const EMAIL = 'singer@example.com';

export async function openEmailStep(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.openDrawerItem('Account');
  await pressButton('Sign in with email');
  return app;
}

export async function sendCode(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

export async function enterCode(app: RenderedApp, code = app.api.server.getLastCode()) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

export async function setConnected(app: RenderedApp, isConnected: boolean) {
  act(() => app.services.connectivity.setConnected(isConnected));
  await advanceTime();
}

export function countRequests(app: RenderedApp, path: string): number {
  return app.api.requests.filter(request => request.path === path).length;
}
