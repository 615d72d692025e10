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
import { type ByteSource, readingAhead } from "@core/exchange/byteSource";
import { type ImportChoices, type ImportPlan, planImport, saveImport } from "@core/saved";
import type { BeforeStep } from "@core/util/steps";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

/** In bytes. A small file is read whole, since not every app that hands one over lets us seek in it. */
const MOST_READ_WHOLE = 4_000_000;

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

function refuseUnopenedFile(): never {
  throw new ImportError(
    "This file could not be opened. Save it to this phone, and choose it here.",
  );
}

/** Reads a whole file, unless it is over the limit. */
export async function readBytes({ size, uri }: ChosenFile): Promise<Uint8Array> {
  checkFileSize(size);
  return getServices().files.readUri(uri).catch(refuseUnopenedFile);
}

export function sourceOf({ size, uri }: ChosenFile): ByteSource {
  const read = (offset: number, length: number) =>
    getServices().files.readPartOfUri(uri, offset, length).catch(refuseUnopenedFile);
  return { size, read };
}

export async function readFile(file: ChosenFile, beforeStep: BeforeStep): Promise<PickedFile> {
  const { name, size } = file;
  const content = size > MOST_READ_WHOLE ? readingAhead(sourceOf(file)) : await readBytes(file);
  return { name, marks: await readMarks(name, content, homePort(), beforeStep) };
}

export async function planFor(
  marks: Marks,
  choices: ImportChoices,
  beforeStep: BeforeStep,
): Promise<ImportPlan> {
  await loadRecords();
  const saved = {
    waypoints: readRecords("waypoints"),
    zones: readRecords("zones"),
    tracks: readRecords("tracks"),
    pointsOf: readTrackPoints,
  };
  return planImport(marks, saved, choices, currentTime(), beforeStep);
}

export function savePlan(plan: ImportPlan, color: string, beforeStep: BeforeStep) {
  const store = { create: createRecords, addTrackChunk, deleteMany: deleteRecords };
  return saveImport(plan, color, store, beforeStep);
}

export function explainImportError(error: unknown): string {
  return error instanceof ImportError ? error.message : explainError(error);
}
