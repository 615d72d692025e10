export { type MarkPoint, type Marks, MarksError, MAX_FILE_MB } from "./marks";
export { checkFileSize, readMarks } from "./readMarks";
export { writeGpx } from "./writeGpx";
