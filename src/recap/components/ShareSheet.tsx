import { useUnits } from "@/preferences";
import type { ShownRecap } from "@/recap/hooks/useRecap";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/List";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { RADIUS } from "@/ui/theme";
import { ToggleRow } from "@/ui/Toggle";
import { useMutation } from "@tanstack/react-query";
import pTimeout from "p-timeout";
import { useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { z } from "zod";
import { layOutPoster, Poster, POSTER_WIDTH } from "./Poster";

const PIXELS_PER_POINT = 3;
const DRAWING_TIMEOUT_MS = 15_000;

/** Shows the picture just as it will be shared. It has a map only if that is switched on, each time. */
export function ShareSheet({ log, recap, map }: ShownRecap) {
  const [showsMap, setShowsMap] = useState(false);
  const svg = useRef<Svg>(null);
  const poster = { day: log.day, recap, units: useUnits(), map: showsMap ? map : null };
  const { height } = layOutPoster(poster);
  const sharing = useMutation({
    async mutationFn() {
      const bytes = await drawPng(svg.current, height);
      await getServices().sharing.shareFile({ title: `Blueseam ${log.day}`, type: "png", bytes });
    },
  });
  const footer = (
    <>
      {sharing.error && <Notice tone="error">{explainError(sharing.error)}</Notice>}
      <Button
        icon="export-variant"
        label="Share picture"
        busy={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );

  return (
    <Screen kind="sheet" title="Share the day" footer={footer}>
      {map && (
        <ListCard>
          <ToggleRow
            label="Show where I fished"
            detail={
              showsMap
                ? "Anyone who sees the map can find your spots."
                : "The picture has no map and no position."
            }
            value={showsMap}
            onChange={setShowsMap}
          />
        </ListCard>
      )}
      <View
        accessible
        role="img"
        aria-label="The picture to share"
        style={[styles.preview, { aspectRatio: POSTER_WIDTH / height }]}
      >
        <Svg ref={svg} width="100%" height="100%" viewBox={`0 0 ${POSTER_WIDTH} ${height}`}>
          <Poster {...poster} />
        </Svg>
      </View>
    </Screen>
  );
}

/** Draws the poster into a new PNG, which no camera or receiver has written anything into. */
async function drawPng(svg: Svg | null, height: number): Promise<Uint8Array> {
  // iOS draws at the screen's own density, and would pad a larger size instead of filling it.
  const size =
    Platform.OS === "ios"
      ? undefined
      : { width: POSTER_WIDTH * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT };
  const drawing = new Promise<string | undefined>((resolve) => svg?.toDataURL(resolve, size));
  const base64 = await pTimeout(drawing, { milliseconds: DRAWING_TIMEOUT_MS });
  if (!base64) throw new Error("The picture could not be drawn.");
  return z.util.base64ToUint8Array(base64);
}

const styles = StyleSheet.create({ preview: { borderRadius: RADIUS.card, overflow: "hidden" } });
