/** The chlorophyll, in mg/m³, below which water is called blue. */
const BLUE_BELOW = 0.4;
const GREEN_FROM = 1;

/** What anglers call water with this much chlorophyll. */
export function waterColorOf(chlorophyll: number): string {
  if (chlorophyll < BLUE_BELOW) return "blue";
  return chlorophyll < GREEN_FROM ? "blue-green" : "green";
}
