import { bearingOfVector } from "@core/geo";

/** Each mark of a flow's path: where it starts, then every point that its pen stops at. */
export function marksOf(path: string) {
  return (path.match(/M[^M]+/g) ?? []).map((mark) => {
    let pen = { x: 0, y: 0 };
    return mark.match(/[Mmlq][^mlq]+/g).map((command) => {
      const [x, y] = command.slice(1).split(" ").slice(-2).map(Number);
      return (pen = { x: pen.x + x, y: pen.y + y });
    });
  });
}

export const headingOf = (from, to) => bearingOfVector(to.x - from.x, from.y - to.y);
export const lengthOf = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
export const degreesApart = (a, b) => Math.abs(((a - b + 900) % 360) - 180);
