import { Skia } from '@shopify/react-native-skia';
import { waitFor } from '@testing-library/react-native';
import type { CanvasKit } from 'canvaskit-wasm';
import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../../dev/sampleData/builders';
import type { Point, Size } from '../../charts/paths';
import type { Accidentals } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';
import { renderCard } from './renderCard';

const canvasKit: CanvasKit = Reflect.get(globalThis, 'CanvasKit');
const WIDTH = 1080;

type Region = Point & Size;

/** Skia's renderer waits for a timer, which `waitFor` advances. */
async function renderPng(intake: IntakeDraft, accidentals: Accidentals = 'sharp') {
  const rendering = renderCard({ intake, accidentals });
  return (await waitFor(() => rendering)).pngBytes;
}

/** One character per pixel: "#" where it is as bright as text. */
function readTextMask(pngBytes: Uint8Array, { x, y, width, height }: Region): string {
  const image = canvasKit.MakeImageFromEncoded(pngBytes)!;
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  })!;
  image.delete();
  return Array.from({ length: width * height }, (_, index) =>
    pixels[index * 4] > 150 ? '#' : '.',
  ).join('');
}

/** Records each object that `factory[method]` creates and whether it has been disposed. */
function trackDisposal<Factory extends object>(factory: Factory, method: keyof Factory & string) {
  const disposeSpies: jest.SpyInstance[] = [];
  const create = (factory[method] as (...args: unknown[]) => { dispose(): void }).bind(factory);
  jest.spyOn(factory as Record<string, typeof create>, method).mockImplementation((...args) => {
    const resource = create(...args);
    disposeSpies.push(jest.spyOn(resource, 'dispose'));
    return resource;
  });
  return disposeSpies;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a valid intake', buildIntakeDraft()],
  ['an intake without a range', buildIntakeDraftWithoutRange()],
  ['a range from C2 to C7', buildIntakeDraft({ lowestMidi: 36, highestMidi: 96 })],
])('the card of %s is a PNG of 1080 by 1350', async (_name, intake) => {
  const png = Buffer.from(await renderPng(intake));

  expect(png.toString('ascii', 1, 4)).toBe('PNG');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([WIDTH, 1350]);
});

// A font without the glyphs draws the same box for both signs.
test('♯ and ♭ are drawn as different glyphs', async () => {
  const accidentalRegion = { x: 200, y: 260, width: 24, height: 90 };
  const aSharp = await renderPng(buildIntakeDraft({ lowestMidi: 46 }), 'sharp');
  const aFlat = await renderPng(buildIntakeDraft({ lowestMidi: 44 }), 'flat');

  const [sharpMask, flatMask] = [aSharp, aFlat].map(png => readTextMask(png, accidentalRegion));
  expect(sharpMask).toContain('#');
  expect(flatMask).toContain('#');
  expect(sharpMask).not.toBe(flatMask);
});

test('the date is drawn', async () => {
  const dateRegion = { x: 700, y: 60, width: 320, height: 60 };
  const readDate = async (createdAt: string) =>
    readTextMask(await renderPng(buildIntakeDraft({ createdAt })), dateRegion);

  expect(await readDate('2025-05-03T12:00:00Z')).not.toBe(await readDate('2025-05-04T12:00:00Z'));
});

test('the practice-tool notice is drawn', async () => {
  const png = await renderPng(buildIntakeDraft());

  expect(readTextMask(png, { x: 0, y: 1285, width: WIDTH, height: 35 })).toContain('#');
});

test('the widest notes and the widest key do not touch', async () => {
  const intake = buildIntakeDraft({ lowestMidi: 56, highestMidi: 80, comfortableKey: 'Ab major' });
  const png = await renderPng(intake);

  expect(readTextMask(png, { x: 600, y: 240, width: 16, height: 120 })).not.toContain('#');
});

test.each([
  ['fulfilled', buildIntakeDraft()],
  ['rejected', buildIntakeDraft({ createdAt: 'not a date' })],
])('Skia objects are released when rendering is %s', async (status, intake) => {
  const trackers = [
    trackDisposal(Skia.Typeface, 'MakeFreeTypeFaceFromData'),
    trackDisposal(Skia.TypefaceFontProvider, 'Make'),
    trackDisposal(Skia.ParagraphBuilder, 'Make'),
    trackDisposal(Skia.Surface, 'Make'),
  ];
  const rendering = Promise.allSettled([renderCard({ intake, accidentals: 'sharp' })]);

  expect(await waitFor(() => rendering)).toMatchObject([{ status }]);
  expect(new Set(trackers.flat().map(dispose => dispose.mock.calls.length))).toEqual(new Set([1]));
});

test('a ParagraphBuilder without dispose, as on a phone, is accepted', async () => {
  const createBuilder = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest
    .spyOn(Skia.ParagraphBuilder, 'Make')
    .mockImplementation((...args) => Object.assign(createBuilder(...args), { dispose: undefined }));

  expect((await renderPng(buildIntakeDraft())).length).toBeGreaterThan(0);
});
