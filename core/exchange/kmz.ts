import { unzipSync } from "fflate";
import { checkFileSize, ImportError } from "./refusals";

/** Matches the KML files in an archive. A Mac adds a "._doc.kml" of its own, which is not KML. */
const KML_NAME = /(^|\/)(?!\._)[^/]*\.kml$/i;

/** Unpacks the KML files in a KMZ, which is a ZIP archive. Its images stay packed. */
export function unpackKmz(bytes: Uint8Array): Uint8Array[] {
  const files = Object.values(unzipKml(bytes));
  if (files.length > 0) return files;
  throw new ImportError("This archive holds no KML. Export your marks as GPX, KML or CSV.");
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
    throw error instanceof ImportError
      ? error
      : new ImportError("This file is damaged or cut short.");
  }
}
