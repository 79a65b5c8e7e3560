import sharp from 'sharp';
import {encodeImage} from '../encodeImage';

function createFilledImage(width: number, height: number, background = 'red') {
  return sharp({create: {width, height, channels: 4, background}});
}

async function readTopLeftPixel(file: Buffer) {
  const [red, green, blue] = await sharp(file).raw().toBuffer();
  return [red, green, blue].map(channel => Math.round(channel! / 255));
}

test('turns a rotated phone photo upright', async () => {
  // Orientation 6 means "rotate 90° clockwise to view", which moves the bottom edge to the left.
  const blueBottomHalf = await createFilledImage(400, 150, 'blue').png().toBuffer();
  const file = await createFilledImage(400, 300)
    .composite([{input: blueBottomHalf, top: 150, left: 0}])
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();

  const {fullSize} = await encodeImage(file);

  expect(await sharp(fullSize).metadata()).toMatchObject({width: 300, height: 400});
  expect(await readTopLeftPixel(fullSize)).toEqual([0, 0, 1]);
});

test('removes the location and camera metadata', async () => {
  const file = await createFilledImage(400, 300)
    .withExif({IFD0: {Make: 'TECNO'}, IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '6/1 31/1 10/1'}})
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();

  const {fullSize, thumbnail} = await encodeImage(file);

  expect((await sharp(fullSize).metadata()).exif).toBeUndefined();
  expect((await sharp(thumbnail).metadata()).exif).toBeUndefined();
});

test('downsizes to 1,280 px, with a thumbnail of 360 px', async () => {
  const file = await createFilledImage(4000, 3000).jpeg().toBuffer();

  const {fullSize, thumbnail} = await encodeImage(file);

  expect(await sharp(fullSize).metadata()).toMatchObject({width: 1280, height: 960});
  expect(await sharp(thumbnail).metadata()).toMatchObject({width: 360, height: 270});
});

test('compresses random noise to at most 300 KB', async () => {
  const noise = {type: 'gaussian', mean: 128, sigma: 200} as const;
  const create = {width: 1280, height: 1280, channels: 3, background: 'black', noise} as const;
  const file = await sharp({create}).jpeg({quality: 95}).toBuffer();

  const {fullSize} = await encodeImage(file);

  expect(fullSize.length).toBeLessThanOrEqual(307_200);
});

test.each(['png', 'webp'] as const)('puts a transparent %s on white', async format => {
  const file = await createFilledImage(40, 30, '#00000000').toFormat(format).toBuffer();

  const {fullSize} = await encodeImage(file);

  expect(await readTopLeftPixel(fullSize)).toEqual([1, 1, 1]);
});

test('refuses a file over 5 MB', async () => {
  const file = Buffer.alloc(5 * 1024 * 1024 + 1);

  await expect(encodeImage(file)).rejects.toMatchObject({code: 'imageTooLarge'});
});

test('refuses an image over 50 megapixels', async () => {
  const file = await createFilledImage(10_000, 5001).jpeg().toBuffer();

  await expect(encodeImage(file)).rejects.toMatchObject({code: 'imageTooManyPixels'});
});

test.each<[string, () => Promise<Buffer> | Buffer]>([
  ['an empty file', () => Buffer.alloc(0)],
  ['a PDF', () => Buffer.from('%PDF-1.7 lecture notes')],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => createFilledImage(9, 9).gif().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createFilledImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])('refuses %s as unreadable', async (_name, createFile) => {
  await expect(encodeImage(await createFile())).rejects.toMatchObject({code: 'imageUnreadable'});
});
