import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useIsNarrow } from "@/ui/theme";
import { StyleSheet } from "react-native";
import type { Legend } from ".";

interface Props {
  origin: Legend["origin"];
  isCompact: boolean;
  /** What it says when there is no origin. */
  otherwise?: string;
}

/** The source and age of a legend's data. */
export function OriginNote({ origin, isCompact, otherwise = "No data" }: Props) {
  // On a narrow line the scale needs the room; the age shows once the legend is unfolded.
  if (useIsNarrow() && isCompact && origin) return null;
  const inFull = origin && [origin.source, origin.age && `${origin.age} old`];
  const words = isCompact ? origin && (origin.age ?? "") : inFull?.filter(Boolean).join(" · ");
  return (
    <Text variant="small" color="muted" style={isCompact ? styles.column : layout.shrink}>
      {words ?? otherwise}
    </Text>
  );
}

const styles = StyleSheet.create({ column: { minWidth: 56, textAlign: "right" } });
