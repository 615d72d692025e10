/** The line under every trip plan and report. */
export const SHORT_DISCLAIMER =
  "Not for navigation. Seasons and depth limits are not checked. Check official forecasts and notices to mariners.";

/** The disclaimer, which is accepted on first launch and shown again under Account. */
export const DISCLAIMER = [
  {
    icon: "compass-off-outline",
    title: "Not for navigation",
    text: "Blueseam is decision support. Its shoreline, depths and routes are approximate and show no hazards. Navigate with official charts.",
  },
  {
    icon: "weather-windy",
    title: "Check official sources",
    text: "Check official forecasts, bar reports and notices to mariners before you go. Data here can be late, missing or wrong.",
  },
  {
    icon: "fish-off",
    title: "Know the rules",
    text: "Seasons and depth limits are not checked, and the closed areas shown are incomplete. Read your state’s regulations.",
  },
  {
    icon: "ship-wheel",
    title: "You are the skipper",
    text: "Scores, plans and AI reports are estimates. The decision to go, and the safety of your boat and crew, rest with you.",
  },
] as const;
