import { getServices } from "@/services";
import { accountState } from "@/services/accountState";
import { createLog } from "@/services/log";
import { useStore } from "@/services/useStore";
import type { BeforeStep } from "@core/util/steps";
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect } from "react";
import { type PickedFile, readFile } from "./importing";

const log = createLog("saved/openedFile");

/** Where iOS leaves its copy of an opened file, for the app to remove. */
const INBOX = "Inbox";

/** The file that Mail, Files or another app opened in Blueseam, until the Import sheet takes it. */
const openedState = accountState<{ uri: string | null }>(() => ({ uri: null }));

/** Holds an incoming address if it is a file's, and says whether it was. */
export function receiveFile(address: string): boolean {
  const isFile = /^(file|content):/i.test(address);
  if (isFile) openedState.uri = address;
  return isFile;
}

export function useOpenedUri(): string | null {
  return useStore(openedState, ({ uri }) => uri);
}

/** Shows the Import sheet for each opened file, also one that came before there were any screens. */
export function useOpenedFiles(): void {
  const uri = useOpenedUri();
  // On Android the router gives up on the launch address after 150 ms, while expo-linking keeps it.
  useEffect(() => void receiveFile(getLinkingURL() ?? ""), []);
  useEffect(() => {
    if (uri) router.navigate("/import");
  }, [uri]);
}

/** Reads the opened file, which is then no longer held. */
export async function readOpenedFile(uri: string, beforeStep: BeforeStep): Promise<PickedFile> {
  openedState.uri = null;
  clearInitialURL();
  const lastPart = decodeURIComponent(uri.replace(/[?#].*/, "").replace(/.*\//, ""));
  // An Android address may end in a number, and then only the content tells the format.
  const name = /[^/:]+\.(gpx|km[lz]|csv|xlsx?)$/i.exec(lastPart)?.[0] ?? "Opened file";
  try {
    return await readFile(
      { uri, name, size: await getServices().files.sizeOfUri(uri) },
      beforeStep,
    );
  } finally {
    removeInboxCopy(lastPart).catch(log.warn);
  }
}

async function removeInboxCopy(name: string): Promise<void> {
  const { files } = getServices();
  if ((await files.list(INBOX)).includes(name)) await files.remove(`${INBOX}/${name}`);
}
