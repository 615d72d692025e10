// Written by `npm run chart`.
export const OUTLINE_FILES: Record<string, () => string[]> = {
  "alaska": () => require("./outlines/alaska.json"),
  "aleutians": () => require("./outlines/aleutians.json"),
  "baja": () => require("./outlines/baja.json"),
  "bc": () => require("./outlines/bc.json"),
  "california": () => require("./outlines/california.json"),
  "gulf": () => require("./outlines/gulf.json"),
  "hawaii": () => require("./outlines/hawaii.json"),
  "northeast": () => require("./outlines/northeast.json"),
  "overview": () => require("./outlines/overview.json"),
  "panhandle": () => require("./outlines/panhandle.json"),
  "pnw": () => require("./outlines/pnw.json"),
  "socal": () => require("./outlines/socal.json"),
  "southeast": () => require("./outlines/southeast.json"),
};
