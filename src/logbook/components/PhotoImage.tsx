import { loadPhoto, type Photo, type PhotoOwner } from "@/logbook/photos";
import { OfflineError } from "@/services/connection";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, usePalette } from "@/ui/theme";
import { ApiError } from "@core/api/errors";
import { skipToken, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

const RETRY_MS = 30_000;

interface Props {
  /** Undefined until the record has been saved. */
  owner: PhotoOwner | undefined;
  photo: Photo;
  label: string;
  fit?: "cover" | "contain";
}

/** A photo that fills its parent, or the reason why it cannot be shown yet. */
export function PhotoImage({ owner, photo: { name, draftUri }, label, fit = "cover" }: Props) {
  const styles = useStyles();
  const { muted } = usePalette();
  const [isDamaged, setIsDamaged] = useState(false);
  const { data: uri = draftUri, error } = useQuery({
    queryKey: ["photo", owner?.id, name],
    queryFn: owner && !draftUri ? () => loadPhoto({ ...owner, name }) : skipToken,
    refetchInterval: ({ state }) => state.data === undefined && RETRY_MS,
  });

  if (uri && !isDamaged) {
    return (
      <Image
        source={uri}
        accessibilityLabel={label}
        contentFit={fit}
        cachePolicy="memory"
        style={styles.frame}
        onError={() => setIsDamaged(true)}
      />
    );
  }
  return (
    <View style={[styles.frame, styles.blank]}>
      {error || isDamaged ? (
        <Text variant="small" color="muted" style={layout.centerText} maxFontSizeMultiplier={1}>
          {describeFailure(error)}
        </Text>
      ) : (
        <ActivityIndicator color={muted} aria-label={`Loading ${label}`} />
      )}
    </View>
  );
}

function describeFailure(error: Error | null): string {
  if (error instanceof OfflineError) return "Needs a signal";
  if (error instanceof ApiError && error.code === "not-found") return "Still on the other phone";
  return "Could not be loaded";
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, borderRadius: RADIUS.field },
  blank: {
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xs,
    // Keeps the words clear of the form's Remove button.
    paddingTop: SPACE.xl + SPACE.md,
    backgroundColor: palette.line,
  },
}));
