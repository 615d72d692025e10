import { withAccount } from "@/access/signInGate";
import { type ChosenFile, explainImportError, pickFile } from "@/saved/importing";
import { useAccount } from "@/services/session";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

interface Props {
  title: string;
  error: Error | null;
  isReading: boolean;
  choose(): void;
  /** What the sheet can import. */
  children: ReactNode;
}

/** The first page of an import. */
export function ChooseFileSheet({ title, error, isReading, choose, children }: Props) {
  const footer = (
    <>
      {error && (
        <Notice tone="error" lead="Nothing was imported.">
          {explainImportError(error)}
        </Notice>
      )}
      <Button icon="folder-open-outline" label="Choose a file" busy={isReading} onPress={choose} />
    </>
  );
  return (
    <Screen kind="sheet" title={title} footer={footer}>
      {children}
    </Screen>
  );
}

/** Lets the user choose a file, after signing in, and holds what `open` makes of it. */
export function useChosenFile<Opened>(open: (file: ChosenFile) => Promise<Opened>) {
  const account = useAccount();
  const { mutate, reset, data, error, isPending } = useMutation({
    async mutationFn() {
      const file = await pickFile();
      return file && open(file);
    },
    gcTime: 0,
  });
  const choose = () => withAccount("Sign in to import your records.", mutate);
  return { file: account && data, error, isReading: isPending, choose, clear: reset };
}
