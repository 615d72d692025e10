/** What the sample Weather Service and Coast Guard have to say. */
export const SCENARIOS = [
  { value: "quiet", label: "No alerts" },
  { value: "warning", label: "Gale and bar restriction" },
  { value: "failing", label: "Alert feed fails" },
] as const;

export type Scenario = (typeof SCENARIOS)[number]["value"];
