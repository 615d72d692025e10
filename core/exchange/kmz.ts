import { unzipSync } from "fflate";
import { checkFileSize, MarksError } from "./marks";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Matches the KML files in an archive. A Mac adds a "._doc.kml" of its own, which is not KML. */
const KML_NAME = /(^|\/)(?!\._)[^/]*\.kml$/i;

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Unpacks the KML files in a KMZ, which is a ZIP archive. Its images stay packed. */
export function unpackKmz(bytes: Uint8Array): Uint8Array[] {
  const files = Object.values(unzipKml(bytes));
  if (files.length > 0) return files;
  throw new MarksError("This archive holds no KML. Export your marks as GPX, KML or CSV.");
}

function unzipKml(bytes: Uint8Array) {
  let size = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!KML_NAME.test(name)) return false;
        size += originalSize;
        checkFileSize(size);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof MarksError
      ? error
      : new MarksError("This file is damaged or cut short.");
  }
}
