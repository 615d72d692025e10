import { homePort } from "@/preferences/ports";
import { currentTime, getServices } from "@/services";
import { explainError } from "@/services/api";
import {
  addTrackChunk,
  createRecords,
  deleteRecords,
  loadRecords,
  readRecords,
  readTrackPoints,
} from "@/sync";
import { checkFileSize, type Marks, ImportError, readMarks } from "@core/exchange";
import { type ImportChoices, type ImportPlan, planImport, saveImport } from "@core/saved";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

export interface PickedFile {
  name: string;
  marks: Marks;
}

/** A file from the system's picker or from another app. Its size is 0 if that is not known. */
export interface ChosenFile {
  name: string;
  size: number;
  uri: string;
}

/** Lets the screen draw between stretches of work. */
export const yieldToScreen = () => new Promise<void>((resolve) => setTimeout(resolve));

/** Opens the system's file picker. Null if the user chose none. */
export async function pickFile(): Promise<ChosenFile | null> {
  // Any type, since neither phone has one for GPX that its file providers agree on. Android would
  // copy a file of any size before we could refuse it.
  const { assets } = await getDocumentAsync({
    copyToCacheDirectory: Platform.OS !== "android",
    base64: false,
  });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return { name, size: size ?? 0, uri };
}

export function refuseUnopenedFile(): never {
  throw new ImportError(
    "This file could not be opened. Save it to this phone, and choose it here.",
  );
}

/** Reads a whole file, unless it is over the limit. */
export async function readBytes({ size, uri }: ChosenFile): Promise<Uint8Array> {
  checkFileSize(size);
  const bytes = await getServices().files.readUri(uri).catch(refuseUnopenedFile);
  await yieldToScreen();
  return bytes;
}

export async function readFile(file: ChosenFile): Promise<PickedFile> {
  return { name: file.name, marks: readMarks(file.name, await readBytes(file), homePort()) };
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

export function savePlan(
  plan: ImportPlan,
  color: string,
  beforeStep: (share: number) => Promise<void>,
) {
  const store = { create: createRecords, addTrackChunk, deleteMany: deleteRecords };
  return saveImport(plan, color, store, beforeStep);
}

export function explainImportError(error: unknown): string {
  return error instanceof ImportError ? error.message : explainError(error);
}
