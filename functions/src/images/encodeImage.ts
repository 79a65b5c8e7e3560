import type {default as createSharp, Sharp} from 'sharp';
import {MAX_IMAGE_BYTE_COUNT} from '@domain/documents/image';
import {OyenkoError} from '@domain/errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_BYTE_COUNT = 300 * 1024;

interface Encoding {
  maxEdge: number;
  quality: number;
}

const THUMBNAIL_ENCODING: Encoding = {maxEdge: 360, quality: 65};
/** Tried in order until the output fits `MAX_OUTPUT_BYTE_COUNT`. */
const PREFERRED_ENCODINGS: Encoding[] = [
  {maxEdge: 1280, quality: 78},
  {maxEdge: 1280, quality: 55},
];
/** Fits `MAX_OUTPUT_BYTE_COUNT` even for random noise. */
const SMALLEST_ENCODING: Encoding = {maxEdge: 800, quality: 45};

function rejectAsUnreadable(cause: Error): never {
  throw new OyenkoError('imageUnreadable', `The image cannot be decoded: ${cause.message}`);
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertAcceptedImage(image: Sharp): Promise<void> {
  const {format, width, height} = await image.metadata().catch(rejectAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new OyenkoError('imageUnreadable', `Format ${format} is not one of ${ACCEPTED_FORMATS}.`);
  }
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new OyenkoError(
      'imageTooManyPixels',
      `${width} × ${height} exceeds ${MAX_INPUT_PIXEL_COUNT} pixels.`,
    );
  }
}

/** sharp writes no metadata unless asked to, so the output has no location or camera details. */
function encodeJpeg(image: Sharp, {maxEdge, quality}: Encoding): Promise<Buffer> {
  return image
    .clone()
    .autoOrient()
    .resize(maxEdge, maxEdge, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality, mozjpeg: true})
    .toBuffer()
    .catch(rejectAsUnreadable);
}

async function encodeFullSize(image: Sharp): Promise<Buffer> {
  for (const encoding of PREFERRED_ENCODINGS) {
    const output = await encodeJpeg(image, encoding);
    if (output.length <= MAX_OUTPUT_BYTE_COUNT) {
      return output;
    }
  }
  return encodeJpeg(image, SMALLEST_ENCODING);
}

/** Validates an uploaded file and re-encodes it as two upright JPEGs. */
export async function encodeImage(file: Buffer): Promise<{fullSize: Buffer; thumbnail: Buffer}> {
  if (file.length > MAX_IMAGE_BYTE_COUNT) {
    throw new OyenkoError('imageTooLarge', `${file.length} bytes exceed ${MAX_IMAGE_BYTE_COUNT}.`);
  }
  if (file.length === 0) {
    throw new OyenkoError('imageUnreadable', 'The file has 0 bytes.');
  }
  // Every function shares one bundle; a static import would slow each cold start.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  const sharp: typeof createSharp = require('sharp');
  // Some phone cameras write JPEGs that decode correctly but with a warning.
  const image = sharp(file, {failOn: 'truncated', limitInputPixels: false});
  await assertAcceptedImage(image);
  const fullSize = await encodeFullSize(image);
  return {fullSize, thumbnail: await encodeJpeg(sharp(fullSize), THUMBNAIL_ENCODING)};
}
