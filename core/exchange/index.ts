export { type MarkPoint, type Marks } from "./marks";
export { checkFileSize, ImportError, MAX_FILE_MB } from "./refusals";
export { readMarks } from "./readMarks";
export { writeGpx } from "./writeGpx";
