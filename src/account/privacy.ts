/** The Privacy page's text. docs/privacy.md says the same in more detail, so change both together. */
export const PRIVACY = [
  {
    icon: "lock-outline",
    title: "Your spots are yours",
    text: "No other angler can see your catches, waypoints, zones or tracks. Blueseam has no ads and no tracking, and sells nothing about you.",
  },
  {
    icon: "cloud-outline",
    title: "What your account holds",
    text: "Your email address, your name if Google shares it, your units, home port, boat and plan, and the records, trips and reports that you save. They are stored with Google Firebase.",
  },
  {
    icon: "crosshairs-gps",
    title: "Location",
    text: "Your position is saved only in what you log or record, and is read in the background only while a track is recording. Our server and Google Maps see which water you look at.",
  },
  {
    icon: "image-outline",
    title: "Photos",
    text: "A smaller copy of each photo is kept in your account, so that your other phones can show it. Its position is removed first, and it is erased with its catch or observation.",
  },
  {
    icon: "lifebuoy",
    title: "Float plans",
    text: "The names, phone numbers, medical notes, and boat and vehicle details that you enter are kept in your account. They go only to the people you share a float plan with, and never to the AI provider.",
  },
  {
    icon: "message-text-outline",
    title: "Trip planning and reports",
    text: "What you type in Plan trip, the names of your places and the conditions along a trip go to an AI provider. Your name and email address do not.",
  },
  {
    icon: "delete-outline",
    title: "Leaving",
    text: "Delete account erases your records from our server and from this phone. Your other phones erase them the next time they connect.",
  },
] as const;
