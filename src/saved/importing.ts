import { homePort } from "@/preferences/ports";
import { currentTime, getServices } from "@/services";
import { explainError } from "@/services/api";
import { currentUid } from "@/services/session";
import {
  addTrackChunk,
  createRecords,
  deleteRecords,
  loadRecords,
  readRecords,
  readTrackPoints,
} from "@/sync";
import { checkFileSize, type Marks, MarksError, readMarks } from "@core/exchange";
import { type ImportChoices, type ImportPlan, planImport, saveImport } from "@core/saved";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

export interface PickedFile {
  name: string;
  marks: Marks;
}

/** Lets the screen draw between stretches of work. */
const yieldToScreen = () => new Promise<void>((resolve) => setTimeout(resolve));

/** Opens the system's file picker and reads the file. Null if the user chose none. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type, since neither phone has one for GPX that its file providers agree on. Android would
  // copy a file of any size before we could refuse it.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== "android" });
  if (!assets) return null;
  const [{ name, size = 0, uri }] = assets;
  return readFile(uri, name, size);
}

export async function readFile(uri: string, name: string, size: number): Promise<PickedFile> {
  checkFileSize(size);
  const bytes = await getServices()
    .files.readUri(uri)
    .catch(() => {
      throw new MarksError(
        "This file could not be opened. Save it to this phone, and choose it here.",
      );
    });
  await yieldToScreen();
  return { name, marks: readMarks(name, bytes, homePort()) };
}

export async function planFor(marks: Marks, choices: ImportChoices): Promise<ImportPlan> {
  await loadRecords();
  await yieldToScreen();
  const saved = {
    waypoints: readRecords("waypoints"),
    zones: readRecords("zones"),
    tracks: readRecords("tracks"),
    pointsOf: readTrackPoints,
  };
  return planImport(marks, saved, choices, currentTime());
}

/** Saves a plan's marks. `onProgress` returns whether to go on. */
export function savePlan(plan: ImportPlan, color: string, onProgress: (share: number) => boolean) {
  const uid = currentUid();
  const store = { create: createRecords, addTrackChunk, deleteMany: deleteRecords };
  return saveImport(plan, color, store, async (share) => {
    await yieldToScreen();
    if (currentUid() !== uid || !onProgress(share)) throw new MarksError("The import was stopped.");
  });
}

export function explainImportError(error: unknown): string {
  return error instanceof MarksError ? error.message : explainError(error);
}
