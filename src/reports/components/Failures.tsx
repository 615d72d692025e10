import { explainError } from "@/services/api";
import { OfflineError } from "@/services/connection";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { ApiError } from "@core/api/errors";
import type { ComponentProps } from "react";

type Explanation = ComponentProps<typeof EmptyState>;

const TRIP_IS_OVER: Explanation = {
  icon: "text-box-outline",
  title: "No report for this trip",
  message: "A report can be written only until the trip is over.",
};

function explain(failure: Error, onRetry: () => void): Explanation {
  const action = { label: "Try again", onPress: onRetry };
  if (failure instanceof OfflineError) {
    const message = "Writing a report needs a signal. Your trip is kept on this phone.";
    return { icon: "cloud-off-outline", title: "No signal", message, action };
  }
  const cause = explainError(failure);
  if (failure instanceof ApiError && failure.code === "too-many")
    return { icon: "timer-sand", title: "Report limit reached", message: cause };
  const message = `${cause} This try does not count toward your daily limit.`;
  return { icon: "text-box-remove-outline", title: "The report was not written", message, action };
}

/** Explains why a trip has no report. */
export function NoReport({ failure, onRetry }: { failure: Error | null; onRetry(): void }) {
  return <EmptyState {...(failure ? explain(failure, onRetry) : TRIP_IS_OVER)} />;
}

/** Explains, above the existing report, why a fresh one was not written. */
export function RewriteFailure({ failure, onRetry }: { failure: Error; onRetry(): void }) {
  const { title, message, action } = explain(failure, onRetry);
  return (
    <Notice tone="error" lead={`${title}.`} action={action}>
      {message}
    </Notice>
  );
}
