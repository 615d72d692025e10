import { currentUid } from "@/services/session";
import { confirm } from "@/ui/Confirm";
import { ImportError } from "@core/exchange";
import { type BeforeStep, yieldToScreen } from "@core/util/steps";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";

/** How often progress is shown. Each time draws the sheet again. */
const SHOW_EVERY_MS = 200;
const JOB_KEY = ["steppedJob"];
const IF_STOPPED = {
  import: "What has been saved stays. Import the file again to add the rest.",
  export: "No file will be made.",
};

/** The progress of one run at a time of some long work. */
export function useStepProgress(stoppedMessage: string) {
  const [share, setShare] = useState(0);
  const run = useRef(0);

  /** Begins a run. Its steps throw once it is cancelled, another has begun, or `isOver` says so. */
  function begin(isOver = () => false): BeforeStep {
    const own = ++run.current;
    let shownAt = Date.now();
    setShare(0);
    return async (done) => {
      await yieldToScreen();
      if (own !== run.current || isOver()) throw new ImportError(stoppedMessage);
      if (Math.abs(Date.now() - shownAt) < SHOW_EVERY_MS) return;
      shownAt = Date.now();
      setShare(done);
    };
  }
  const onCancel = () => void run.current++;
  useEffect(() => () => void run.current++, []);
  return { begin, progress: { share, onCancel } };
}

export type StepProgress = ReturnType<typeof useStepProgress>["progress"];

export function useIsJobRunning(): boolean {
  return useIsMutating({ mutationKey: JOB_KEY }) > 0;
}

/** A long import or export, with its progress. Closing its sheet stops it, after asking. */
export function useSteppedJob<Result, Input = void>(
  verb: keyof typeof IF_STOPPED,
  run: (input: Input, beforeStep: BeforeStep) => Promise<Result>,
) {
  const navigation = useNavigation();
  const { begin, progress } = useStepProgress(`The ${verb} was stopped.`);
  const job = useMutation({
    mutationKey: JOB_KEY,
    mutationFn(input: Input) {
      const uid = currentUid();
      return run(
        input,
        begin(() => currentUid() !== uid),
      );
    },
    gcTime: 0,
  });

  usePreventRemove(job.isPending, async ({ data }) => {
    const isStopped = await confirm({
      title: `Stop ${verb}ing?`,
      message: IF_STOPPED[verb],
      confirmLabel: "Stop",
      cancelLabel: `Keep ${verb}ing`,
    });
    if (!isStopped) return;
    progress.onCancel();
    navigation.dispatch(data.action);
  });
  return { job, progress };
}
