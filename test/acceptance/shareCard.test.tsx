import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { TAKE_PATH } from '../../src/take/takeFiles';
import {
  pressButton,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { launchAndSing } from './takeActions';

const CREATED_AT = new Date(2024, 4, 3, 18, 40).toISOString();
const CARD_FILE = { name: 'ambitus_2024-05-03.png', mimeType: 'image/png' };

let app: RenderedApp;

async function openCard(options?: RenderAppOptions) {
  app = await renderApp({ intakes: [buildIntakeDraft({ createdAt: CREATED_AT })], ...options });
  await pressButton(/^Open the latest result/);
  await pressButton('Share card');
}

function expectPreview(name: string | RegExp) {
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test('the preview has a text equivalent', async () => {
  await openCard();

  expectPreview(
    'Card of 3 May 2024. My range: A2 to A4. Comfortable key: G major. Accuracy: 8¢. ' +
      'Stability: 6¢. Timbre: Balanced. Vibrato: 5.6 Hz. ' +
      'A practice tool, not a medical device. Not for diagnosis or treatment.',
  );
});

test('a partly valid result has a card', async () => {
  await openCard({ intakes: [buildIntakeDraftWithoutRange()] });

  expectPreview(/My range: Not measured/);
});

test('Share sends the PNG and leaves no copy', async () => {
  await openCard();

  await pressButton('Share');

  expect(app.services.fileExporter.sharedFiles).toMatchObject([CARD_FILE]);
  expect(app.services.files.listPaths()).toEqual([]);
});

test('Save image writes the PNG and names it', async () => {
  await openCard();

  await pressButton('Save image');

  expect(app.services.fileExporter.savedFiles).toMatchObject([CARD_FILE]);
  expect(screen.getByText(CARD_FILE.name)).toBeOnTheScreen();
});

test.each(['cancelled', 'unknown'] as const)('a share that is %s claims nothing', async outcome => {
  await openCard();
  app.services.fileExporter.shareOutcome = outcome;

  await pressButton('Share');

  expect(screen.queryByText(/Card shared|did not finish/)).toBeNull();
});

test('a failed share is reported', async () => {
  await openCard();
  app.services.fileExporter.failOnce('share');

  await pressButton('Share');

  expect(screen.getByText('Sharing did not finish')).toBeOnTheScreen();
});

test('the buttons are disabled while the card is drawn', async () => {
  jest.spyOn(Skia.Data, 'fromURI').mockReturnValue(new Promise(() => {}));

  await openCard();

  expectPreview('Drawing your card…');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save image' })).toBeDisabled();
});

test('a card that could not be drawn can be tried again', async () => {
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);
  await openCard();
  expect(screen.getByText('Card not drawn')).toBeOnTheScreen();

  await pressButton('Try again');

  expectPreview(/^Card of/);
});

test('sharing the card of an open result keeps its audio', async () => {
  app = await launchAndSing();
  await pressButton('Share card');

  await pressButton('Share');

  expect(screen.getByText('Card shared')).toBeOnTheScreen();
  expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
});
