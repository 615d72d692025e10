import { MAX_PHOTO_BASE64_LENGTH } from "@core/api/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

interface Encoding {
  longestSide: number;
  quality: number;
  base64?: boolean;
}

/** The encoding of the phone's own copy. Even pure noise comes to under 5 MB, half the limit. */
const ORIGINAL: Encoding = { longestSide: 2048, quality: 0.8 };
/** Encodings for the copy that syncs, tried in turn until one is small enough. */
const REDUCED: Encoding[] = [
  { longestSide: 1600, quality: 0.7 },
  { longestSide: 1600, quality: 0.4 },
  { longestSide: 800, quality: 0.4 },
];

/**
 * Makes the JPEG that the phone keeps, and returns its address in the cache. Encoding the pixels
 * afresh also drops the camera's metadata, and with it the position.
 */
export async function encodeOriginal(uri: string): Promise<string> {
  return (await encodeJpeg(uri, ORIGINAL)).uri;
}

/** Makes the JPEG that syncs, as Base64. */
export async function encodeReducedCopy(uri: string): Promise<string> {
  for (const encoding of REDUCED) {
    const { base64 } = await encodeJpeg(uri, { ...encoding, base64: true });
    if (base64 && base64.length <= MAX_PHOTO_BASE64_LENGTH) return base64;
  }
  throw new Error("The photo could not be made small enough to sync.");
}

async function encodeJpeg(uri: string, { longestSide, quality, base64 = false }: Encoding) {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const scale = Math.min(1, longestSide / Math.max(source.width, source.height));
  const resized = await context.resize({ width: Math.round(source.width * scale) }).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
  for (const bitmap of [context, source, resized]) bitmap.release();
  return saved;
}
