import { waitingLayerId } from "@/access/proGate";
import { type Preview, PREVIEWS } from "@/billing/previews";
import { SCENE } from "@/billing/previews/scenes";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { sortBy } from "es-toolkit/array";
import { useState } from "react";
import { FlatList, View } from "react-native";
import { PreviewPicture } from "./PreviewPicture";

/** What Pro adds, with a picture of each layer in a row that starts with the one asked for. */
export function ProFeatures() {
  const [previews] = useState(() => sortBy(PREVIEWS, [({ id }) => id !== waitingLayerId()]));
  const styles = useStyles();
  return (
    <>
      <Text variant="small" color="muted">
        <Text variant="smallStrong">{`${PREVIEWS.length} more layers, and full AI reports`}</Text>{" "}
        on water and structure, where to work and safety.
      </Text>
      <FlatList
        horizontal
        role="list"
        aria-label="Pro layers"
        tabIndex={0}
        data={previews}
        renderItem={({ item }) => <PreviewCard {...item} />}
        // Tracing every picture at once would hold up the sheet's opening.
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        showsHorizontalScrollIndicator={false}
        style={styles.gallery}
        contentContainerStyle={styles.cards}
      />
    </>
  );
}

function PreviewCard(preview: Preview) {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.card}>
      <PreviewPicture {...preview} />
      <View style={styles.words}>
        <Text variant="smallStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE.title}>
          {preview.name}
        </Text>
        <Text variant="small" color="muted">
          {preview.text}
        </Text>
      </View>
      <View aria-hidden style={styles.tag}>
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE.floating} style={styles.tagText}>
          Illustration
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // It runs out to the screen's edges, so that the next card shows.
  gallery: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  cards: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  card: {
    flexGrow: 1,
    width: SCENE.width,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: palette.surface,
  },
  words: { paddingHorizontal: SPACE.md, paddingVertical: 10 },
  tag: {
    position: "absolute",
    top: SPACE.sm,
    left: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.surface,
  },
  tagText: { fontSize: 12, lineHeight: 20 },
}));
