export const FILE_TYPES = {
  gpx: { mimeType: "application/gpx+xml", UTI: "com.topografix.gpx" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  png: { mimeType: "image/png", UTI: "public.png" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

/** A file to share: its text, its bytes or, if it is large, its path among the app's files. */
export type SharedFile = {
  /** Any text. `fileNameOf` turns it into the file's name. */
  title: string;
  type: keyof typeof FILE_TYPES;
} & ({ text: string } | { bytes: Uint8Array } | { path: string });

/** The system's share sheet and clipboard. */
export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  /** Only iOS tells whether the user sent it or backed out. */
  shareText(text: string): Promise<"sent" | "canceled" | "unknown">;
  copyText(text: string): Promise<void>;
}

/** A file name of ASCII letters, digits and hyphens, which a plotter's memory card can hold. */
export function fileNameOf({ title, type }: SharedFile): string {
  const words = title
    .normalize("NFD")
    .replace(/[\u0300-\u036F']/g, "")
    .match(/[A-Za-z0-9]+/g);
  return `${(words ?? ["Blueseam"]).join("-").slice(0, 60)}.${type}`;
}
