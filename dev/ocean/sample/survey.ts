import type { Bounds, LatLon } from "@core/geo";
import { geometryOver, type Grid } from "@core/grid";
import { withoutLand } from "@functions/tiles/landMask";

/** Works out the state of each cell at sea once, and then makes a grid of any number in it. */
export function survey<State>(bounds: Bounds, step: number, stateAt: (point: LatLon) => State) {
  const geometry = geometryOver(bounds, step);
  const { south, west, rows, cols } = geometry;
  const sea = withoutLand({ ...geometry, values: new Float32Array(rows * cols) }).values;

  const states: State[] = [];
  for (let row = 0; row < rows; row++) {
    for (let col = 0; col < cols; col++) {
      if (Number.isNaN(sea[row * cols + col])) continue;
      states.push(stateAt({ lat: south + row * step, lon: west + col * step }));
    }
  }

  return function gridOf(valueOf: (state: State) => number): Grid {
    const values = sea.slice();
    for (let cell = 0, next = 0; cell < values.length; cell++) {
      if (!Number.isNaN(values[cell])) values[cell] = valueOf(states[next++]);
    }
    return { ...geometry, values };
  };
}

export function gridAtSea(bounds: Bounds, step: number, valueAt: (point: LatLon) => number): Grid {
  return survey(bounds, step, valueAt)((value) => value);
}
