import { drawAsPicture, ImageFormat, Skia } from '@shopify/react-native-skia';
import { formatFileDate } from '../exportFiles';
import { CARD_SIZE, type CardContent } from './cardLayout';
import { drawCard } from './drawCard';
import { withSkiaScope } from './skiaScope';
import { createTypesetter } from './typesetter';

const PIXELS_PER_POINT = 2;
const PREVIEW_QUALITY = 95;

export const CARD_PIXEL_SIZE = {
  width: CARD_SIZE.width * PIXELS_PER_POINT,
  height: CARD_SIZE.height * PIXELS_PER_POINT,
};

export interface RenderedCard {
  fileName: string;
  pngBytes: Uint8Array;
  /** A data URI of the same pixels as a JPEG, which encodes much faster than a second PNG. */
  previewUri: string;
}

/** Draws the share card of an intake. No Skia object outlives the call. */
export function renderCard(content: CardContent): Promise<RenderedCard> {
  return withSkiaScope(async retain => {
    const { width, height } = CARD_PIXEL_SIZE;
    const typeset = await createTypesetter(retain);
    const element = drawCard({ ...content, typeset }, PIXELS_PER_POINT);
    const picture = retain(await drawAsPicture(element, { x: 0, y: 0, width, height }));
    // A raster surface needs no GPU context, unlike the one that `drawAsImage` creates.
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`A surface of ${width}x${height} could not be allocated.`);
    }
    retain(surface).getCanvas().drawPicture(picture);
    const image = retain(surface.makeImageSnapshot());
    return {
      fileName: `ambitus_${formatFileDate(content.intake.createdAt)}.png`,
      pngBytes: image.encodeToBytes(ImageFormat.PNG),
      previewUri: `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, PREVIEW_QUALITY)}`,
    };
  });
}
