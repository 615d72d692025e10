import type { StepProgress } from "@/saved/hooks/useSteppedJob";
import { explainImportError } from "@/saved/importing";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import type { ReactNode } from "react";
import { JobProgress } from "./ImportFooter";

interface Props {
  title: string;
  error: Error | null;
  isReading: boolean;
  progress: StepProgress;
  choose(): void;
  /** What the sheet can import. */
  children: ReactNode;
}

/** The first page of an import. */
export function ChooseFileSheet({ title, error, isReading, progress, choose, children }: Props) {
  const footer =
    isReading && progress.share > 0 ? (
      <JobProgress label="Reading" {...progress} />
    ) : (
      <>
        {error && (
          <Notice tone="error" lead="Nothing was imported.">
            {explainImportError(error)}
          </Notice>
        )}
        <Button
          icon="folder-open-outline"
          label="Choose a file"
          busy={isReading}
          onPress={choose}
        />
      </>
    );
  return (
    <Screen kind="sheet" title={title} footer={footer}>
      {children}
    </Screen>
  );
}
