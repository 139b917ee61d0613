import { APP_ONLY_PARAMETER } from './options';

const isAppOnly =
  new URLSearchParams(location.search).has(APP_ONLY_PARAMETER) ||
  matchMedia('(max-width: 759px)').matches;

// Each page evaluates only its own modules.
if (isAppOnly) {
  const { startApp }: typeof import('./app/startApp') = require('./app/startApp');
  startApp();
} else {
  const { startPanel }: typeof import('./panel/startPanel') = require('./panel/startPanel');
  startPanel();
}
