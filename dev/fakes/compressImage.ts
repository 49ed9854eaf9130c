const MAX_LONG_SIDE_PX = 1600;
const MAX_BYTE_COUNT = 1_000_000;
const INITIAL_QUALITY = 0.8;
const MIN_QUALITY = 0.3;
const QUALITY_STEP = 0.15;

async function drawScaledImage(uri: string): Promise<OffscreenCanvas> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(
    1,
    MAX_LONG_SIDE_PX / Math.max(image.width, image.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Re-encodes the image as a JPEG. Rejects if the browser cannot decode it. */
export async function compressImage(uri: string): Promise<Blob> {
  const canvas = await drawScaledImage(uri);
  let quality = INITIAL_QUALITY;
  let jpeg: Blob;
  do {
    jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    quality -= QUALITY_STEP;
  } while (jpeg.size > MAX_BYTE_COUNT && quality >= MIN_QUALITY);
  return jpeg;
}
