import {
  loadData,
  Paragraph,
  Skia,
  type SkParagraph,
  type SkTextStyle,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import accidentalFont from '../../../assets/fonts/DejaVuSans-Bold.ttf';
import blackFont from '../../../assets/fonts/Inter-Black.ttf';
import boldFont from '../../../assets/fonts/Inter-Bold.ttf';
import extraBoldFont from '../../../assets/fonts/Inter-ExtraBold.ttf';
import regularFont from '../../../assets/fonts/Inter-Regular.ttf';
import { colors, fonts, textStyles, type ColorName, type TextVariant } from '../../theme';
import type { Retain } from './skiaScope';

const FONT_ASSETS = {
  [fonts.regular]: regularFont,
  [fonts.bold]: boldFont,
  [fonts.extraBold]: extraBoldFont,
  [fonts.black]: blackFont,
  [fonts.accidental]: accidentalFont,
};

/** Wider than any line, so that no line wraps. */
const LAYOUT_WIDTH = 10_000;

export interface TextSpan {
  text: string;
  variant: TextVariant;
  color?: ColorName;
  /** Replaces the variant's size. */
  fontSize?: number;
}

export interface TextLine {
  paragraph: SkParagraph;
  width: number;
  /** The distance from the top of the paragraph to its baseline. */
  baseline: number;
}

/** Shapes `spans` into one line. */
export type Typeset = (...spans: TextSpan[]) => TextLine;

async function loadFonts(retain: Retain): Promise<SkTypefaceFontProvider> {
  const provider = retain(Skia.TypefaceFontProvider.Make());
  for (const [family, asset] of Object.entries(FONT_ASSETS)) {
    const typeface = await loadData(asset, data =>
      Skia.Typeface.MakeFreeTypeFaceFromData(retain(data)),
    );
    if (!typeface) {
      throw new Error(`Font "${family}" could not be decoded.`);
    }
    provider.registerFont(retain(typeface), family);
  }
  return provider;
}

function createTextStyle({ variant, color = 'text', fontSize }: TextSpan): SkTextStyle {
  const style = textStyles[variant];
  return {
    fontFamilies: [style.fontFamily, fonts.accidental],
    fontSize: fontSize ?? style.fontSize,
    letterSpacing: 'letterSpacing' in style ? style.letterSpacing : 0,
    color: Skia.Color(colors[color]),
  };
}

/** Loads the app's fonts into Skia. Unlike Skia's Text, a Paragraph falls back for ♯ and ♭. */
export async function createTypesetter(retain: Retain): Promise<Typeset> {
  const provider = await loadFonts(retain);
  return (...spans) => {
    const builder = retain(Skia.ParagraphBuilder.Make({}, provider));
    for (const span of spans) {
      const isUpperCase = 'textTransform' in textStyles[span.variant];
      builder.pushStyle(createTextStyle(span));
      builder.addText(isUpperCase ? span.text.toUpperCase() : span.text);
      builder.pop();
    }
    const paragraph = retain(builder.build());
    paragraph.layout(LAYOUT_WIDTH);
    const [{ width, baseline }] = paragraph.getLineMetrics();
    return { paragraph, width, baseline };
  };
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface TextDrawingProps {
  line: TextLine;
  /** The left end, centre or right end of the line, as `align` says. */
  x: number;
  baselineY: number;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
}

export function TextDrawing({ line, x, baselineY, align = 'left' }: TextDrawingProps) {
  return (
    <Paragraph
      paragraph={line.paragraph}
      x={x - line.width * ALIGNMENT_FRACTIONS[align]}
      y={baselineY - line.baseline}
      width={LAYOUT_WIDTH}
    />
  );
}
