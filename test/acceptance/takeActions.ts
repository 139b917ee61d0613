import type { PlayTakeOptions } from '../../dev/fakes/takePlayer';
import { pressButton, renderApp, type RenderAppOptions } from '../support/renderApp';

/** Launches the app, starts an intake and sings it as `takeOptions` says. */
export async function launchAndSing(takeOptions?: PlayTakeOptions, appOptions?: RenderAppOptions) {
  const app = await renderApp(appOptions);
  await pressButton(/^Start/);
  await pressButton('Begin');
  await app.playTake(takeOptions);
  return app;
}
