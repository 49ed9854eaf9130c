import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

const MAX_SIDE_PX = 1600;
const MAX_SIZE_BYTES = 1_000_000;
const INITIAL_QUALITY = 0.8;
const REDUCED_QUALITIES = [0.65, 0.5, 0.35];

/** Decodes `sourceUri` upright, whatever its extension, and never enlarges it. */
async function renderScaledImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_SIDE_PX) {
      return original;
    }
    original.release();
    const size =
      width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<File> {
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
  });
  return new File(uri);
}

/** Re-encodes `sourceUri` as a JPEG with a unique name in the cache directory. */
export async function compressPhoto(sourceUri: string): Promise<File> {
  const image = await renderScaledImage(sourceUri);
  try {
    let file = await saveJpeg(image, INITIAL_QUALITY);
    for (const quality of REDUCED_QUALITIES) {
      if (file.size <= MAX_SIZE_BYTES) {
        break;
      }
      file.delete();
      file = await saveJpeg(image, quality);
    }
    return file;
  } finally {
    image.release();
  }
}
