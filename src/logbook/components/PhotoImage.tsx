import type { Photo } from "@/logbook/photos";
import { getServices } from "@/services";
import { attachmentPath } from "@/sync";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles } from "@/ui/theme";
import { skipToken, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

interface Props {
  recordId: string | undefined;
  photo: Photo;
  label: string;
  fit?: "cover" | "contain";
}

/** Fills its parent. A record's photo names sync and its files do not, so one may be elsewhere. */
export function PhotoImage({ recordId, photo, label, fit = "cover" }: Props) {
  const styles = useStyles();
  const [isMissing, setIsMissing] = useState(false);
  const path = recordId && !photo.draftUri ? attachmentPath(recordId, photo.name) : null;
  const { data: uri = photo.draftUri } = useQuery({
    queryKey: ["photo", path],
    queryFn: path ? () => getServices().files.uriOf(path) : skipToken,
  });

  if (isMissing) {
    return (
      <View style={[styles.frame, styles.missing]}>
        <Icon name="image-off-outline" color="muted" />
        <Text variant="small" color="muted" style={layout.centerText} maxFontSizeMultiplier={1}>
          Not on this phone
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={uri}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      style={styles.frame}
      onError={() => setIsMissing(true)}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, borderRadius: RADIUS.field },
  missing: { alignItems: "center", justifyContent: "center", backgroundColor: palette.line },
}));
