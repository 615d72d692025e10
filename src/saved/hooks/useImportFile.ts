import { pickFile } from "@/saved/importing";
import { readOpenedFile, useOpenedUri } from "@/saved/openedFile";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsImporting } from "./useImport";

/** The Import sheet's file: one that the user chooses, or one that another app opened in Blueseam. */
export function useImportFile() {
  const [openedUri, isImporting] = [useOpenedUri(), useIsImporting()];
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (uri: string | null) => (uri ? readOpenedFile(uri) : pickFile()),
    gcTime: 0,
  });
  useEffect(() => {
    if (openedUri && !isImporting) mutate(openedUri);
  }, [openedUri, isImporting, mutate]);
  return { file: data, error, isReading: isPending, choose: () => mutate(null), clear: reset };
}
