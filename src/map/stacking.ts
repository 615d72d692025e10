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
  steering: 9,
  // Markers
  chartLabels: 10,
  gapLabels: 11,
  ports: 12,
  routeLabel: 13,
  strikes: 14,
  observations: 15,
  catches: 16,
  waypoints: 17,
  stops: 18,
  boat: 19,
  selectedPoint: 20,
  handles: 21,
};
