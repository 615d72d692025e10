export { checkFileSize, type MarkPoint, type Marks, MarksError, MAX_FILE_MB } from "./marks";
export { readMarks } from "./readMarks";
export { writeGpx } from "./writeGpx";
