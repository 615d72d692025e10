import type { MapImageProps, MapLineProps, MapMarkerProps, MapPolygonProps } from "@/services/map";
import { boundsAround } from "@core/geo";
import { createContext, use, useId, useLayoutEffect, useReducer } from "react";
import { plainImageUri } from "./plainImage";

/** How long a local image is given to load, since an overlay does not report when it has. */
export const IMAGE_LOADING_MS = 250;

/** Anything that can be drawn on the map. */
export type SlotShape =
  | ({ kind: "image"; zIndex: number } & MapImageProps)
  | ({ kind: "line" } & MapLineProps)
  | ({ kind: "polygon" } & MapPolygonProps)
  | ({ kind: "marker" } & MapMarkerProps);

/**
 * One native child of the map. Features only fill slots, so however they order and key their shapes:
 *
 * - No child moves. Fabric moves a view by removing and inserting it, and iOS then loses a polygon.
 * - No line, polygon or image is removed, since Android never frees one. Its slot is used again.
 */
export interface Slot {
  key: number;
  shape: SlotShape;
  /** The `<FillSlot>` whose shape this is, or null while the slot is spare. */
  owner: string | null;
  /** The `performance.now()` from which a spare slot may be filled. */
  spareFrom: number;
}

interface SlotList {
  slots: Slot[];
  nextKey: number;
}

/** An owner's new shape, or null when it has gone. */
interface Change {
  owner: string;
  shape: SlotShape | null;
  time: number;
}

/**
 * Where spare shapes are parked: a speck in Antarctica. Neither platform accepts a shape with no
 * points.
 */
const OUT_OF_SIGHT = [
  { lat: -84, lon: 0 },
  { lat: -84, lon: 0.001 },
  { lat: -83.999, lon: 0 },
];

/**
 * A key shared by the shapes that can reuse one native view. It has the z-index, since Fabric would
 * move a view whose z-index changed.
 */
function classOf(shape: SlotShape): string {
  // Neither phone takes the dashes off a line that has had them.
  return `${shape.kind} ${shape.zIndex} ${shape.kind === "line" && Boolean(shape.dashed)}`;
}

/** What is left of a slot once its owner has gone. A marker leaks nothing, so its slot goes too. */
function emptySlot({ key, shape }: Slot, time: number): Slot[] {
  const spare = { key, owner: null, spareFrom: time };
  const points = OUT_OF_SIGHT;
  switch (shape.kind) {
    case "marker":
      return [];
    case "line":
      return [{ ...spare, shape: { ...shape, points, color: "transparent" } }];
    case "polygon":
      return [{ ...spare, shape: { ...shape, points, fill: "transparent", stroke: undefined } }];
    case "image": {
      const blank = { ...shape, bounds: boundsAround(points), uri: plainImageUri("transparent") };
      // Until the blank has loaded, the old image would show at the next owner's place.
      return [{ ...spare, shape: blank, spareFrom: time + IMAGE_LOADING_MS }];
    }
  }
}

function applyChange(list: SlotList, { owner, shape, time }: Change): SlotList {
  const slots = [...list.slots];
  let index = slots.findIndex((slot) => slot.owner === owner);
  const fits = (slot: Slot) => shape !== null && classOf(slot.shape) === classOf(shape);

  if (index < 0 || !fits(slots[index])) {
    if (index >= 0) slots.splice(index, 1, ...emptySlot(slots[index], time));
    index = slots.findIndex((slot) => slot.owner === null && slot.spareFrom <= time && fits(slot));
  }
  if (!shape) return { ...list, slots };
  if (index >= 0) {
    slots[index] = { ...slots[index], owner, shape };
    return { ...list, slots };
  }
  slots.push({ key: list.nextKey, owner, shape, spareFrom: time });
  return { slots, nextKey: list.nextKey + 1 };
}

/** The map's slots, oldest first, and the function to provide as `SlotContext`. */
export function useSlots() {
  const [{ slots }, changeSlot] = useReducer(applyChange, { slots: [], nextKey: 0 });
  return { slots, changeSlot };
}

export const SlotContext = createContext<(change: Change) => void>(() => {
  throw new Error("A shape can be drawn only inside the map's surface.");
});

/** Keeps a shape in one of the map's slots for as long as it is mounted. */
export function FillSlot(shape: SlotShape) {
  const changeSlot = use(SlotContext);
  const owner = useId();
  useLayoutEffect(
    () => changeSlot({ owner, shape, time: performance.now() }),
    [changeSlot, owner, shape],
  );
  useLayoutEffect(
    () => () => changeSlot({ owner, shape: null, time: performance.now() }),
    [changeSlot, owner],
  );
  return null;
}
