// The files that Mail, Files and other apps can open in Blueseam. iOS knows CSV by itself, and is
// told what the others are.
const FILE_TYPES = [
  {
    name: "GPX",
    uti: "com.topografix.gpx",
    conformsTo: "public.xml",
    // Mail apps and older Androids know no type for GPX, and hand it over as XML or as plain bytes.
    mimeTypes: [
      "application/gpx+xml",
      "application/gpx",
      "application/xml",
      "text/xml",
      "application/octet-stream",
    ],
  },
  {
    name: "KML",
    uti: "com.google.earth.kml",
    conformsTo: "public.xml",
    mimeTypes: ["application/vnd.google-earth.kml+xml"],
  },
  {
    name: "KMZ",
    uti: "com.google.earth.kmz",
    conformsTo: "public.data",
    mimeTypes: ["application/vnd.google-earth.kmz"],
  },
  {
    name: "CSV",
    uti: "public.comma-separated-values-text",
    // Windows mails a CSV as Excel's.
    mimeTypes: ["text/csv", "text/comma-separated-values", "application/vnd.ms-excel"],
  },
];

const infoPlist = {
  CFBundleDocumentTypes: FILE_TYPES.map(({ name, uti }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: "Viewer",
    LSHandlerRank: "Alternate",
    LSItemContentTypes: [uti],
  })),
  UTImportedTypeDeclarations: FILE_TYPES.filter(({ conformsTo }) => conformsTo).map((type) => ({
    UTTypeIdentifier: type.uti,
    UTTypeDescription: type.name,
    UTTypeConformsTo: [type.conformsTo],
    UTTypeTagSpecification: {
      "public.filename-extension": [type.name.toLowerCase()],
      "public.mime-type": [type.mimeTypes[0]],
    },
  })),
  // iOS then hands over a copy. The right to read the original would not survive expo-linking,
  // which passes only its address, as text.
  LSSupportsOpeningDocumentsInPlace: false,
};

const intentFilters = [
  {
    action: "VIEW",
    category: ["DEFAULT"],
    data: FILE_TYPES.flatMap(({ mimeTypes }) =>
      mimeTypes.map((mimeType) => ({ scheme: "content", mimeType })),
    ),
  },
];

module.exports = { infoPlist, intentFilters };
