export { type ArchiveOutcome, importArchive } from "./importArchive";
export { ARCHIVE_LIMITS, type ArchiveManifest } from "./layout";
export { type Archive, openArchive } from "./openArchive";
export { type ArchiveReport, writeArchive } from "./writeArchive";
