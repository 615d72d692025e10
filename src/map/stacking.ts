/** What is drawn over what on the chart. The ocean image lies under all of it. */
export const STACKING = {
  // Lines and polygons
  contours: 1,
  breaks: 2,
  // Some reserves are closed by a line drawn inland, which the land hides.
  closedAreas: 3,
  land: 4,
  zones: 5,
  tracks: 6,
  routeCasing: 7,
  route: 8,
  // Markers
  chartLabels: 10,
  ports: 11,
  gapLabels: 12,
  strikes: 13,
  observations: 14,
  catches: 15,
  waypoints: 16,
  stops: 17,
  boat: 18,
  selectedPoint: 19,
  handles: 20,
};
