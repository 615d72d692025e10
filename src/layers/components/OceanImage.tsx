import { useScene } from "@/layers/hooks/useScene";
import { gapLabelOf } from "@/layers/legend";
import { showScene, useMapImage } from "@/layers/mapImage";
import { MapLabels } from "@/map/components/MapLabel";
import { MapImage } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useServedRegionIds } from "@/ocean";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { EddyLabels } from "./EddyLabels";
import { LevelLines } from "./LevelLines";

/** Every shaded layer as one image, with its lines and eddies, and a label on its larger gaps. */
export function OceanImage() {
  const scene = useScene();
  const isFocused = useIsFocused();
  const sceneKey = JSON.stringify(scene);
  const show = useEffectEvent(() => scene && showScene(scene));
  useEffect(() => {
    if (isFocused) void show();
  }, [sceneKey, isFocused]);

  const image = useMapImage();
  const servedIds = useServedRegionIds();
  if (!image) return null;
  const { layers, units } = image.scene;
  const reach = { servedIds, scannedIds: image.scannedIds };
  return (
    <>
      <MapImage uri={image.uri} bounds={image.bounds} />
      <LevelLines image={image} />
      <EddyLabels scene={image.scene} />
      <MapLabels
        labels={image.gapLabels.map(({ layerIndex, field, ...point }) => ({
          point,
          text: gapLabelOf(layers[layerIndex], { ...point, field }, units, reach),
          size: "medium",
          zIndex: STACKING.gapLabels,
        }))}
      />
    </>
  );
}
