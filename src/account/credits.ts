export const CREDITS = [
  {
    icon: "weather-partly-cloudy",
    title: "NOAA",
    text: "Sea temperature (hourly from GOES-East and GOES-West), ocean color, wind, waves, currents, salinity, point depth, radar, lightning, tides, tidal currents, buoys and National Weather Service forecasts. Public domain.",
  },
  {
    icon: "satellite-variant",
    title: "NASA",
    text: "Hyperspectral color from PACE, and ocean color from Aqua MODIS. The cloud-free temperature analysis is MUR, by JPL with support from the NASA MEaSUREs program.",
  },
  {
    icon: "rotate-right",
    title: "Sea-surface height",
    text: "From NOAA CoastWatch, with altimetry from Copernicus and AVISO+. Blueseam finds the eddies in it.",
  },
  {
    icon: "waves-arrow-right",
    title: "US Navy",
    text: "Currents, salinity and deep temperatures beyond the West Coast, from the ESPC-D-V02 model, served by the HYCOM consortium.",
  },
  {
    icon: "waves",
    title: "Tides where NOAA gives none",
    text: "Worked out from the Neaps tide database (github.com/openwatersio/tide-database), which holds NOAA’s harmonics and, with changes, those of TICON-4 by Hart-Davis, Dettmering and Seitz (doi:10.17882/109129, CC BY 4.0). The tide card gives each station’s notice.",
  },
  {
    icon: "waves-arrow-up",
    title: "Depth contours",
    text: "Derived from the GEBCO_2025 and GEBCO_2026 Grids, GEBCO Compilation Group (doi:10.5285/4f68d5c7-45eb-f999-e063-7086abc036fa), and ETOPO 2022, NOAA NCEI (doi:10.25921/fd45-gt74). Public domain.",
  },
  {
    icon: "fish",
    title: "Survey catches",
    text: "The halibut and lingcod scores are fitted to trawl surveys by NOAA Fisheries and Fisheries and Oceans Canada. Temperature bands are fitted to catches from ICCAT and WCPFC, with JMA’s COBE-SST2 and NOAA’s ERSST, and to NOAA’s Northeast trawl surveys. The reef rule draws on the California Collaborative Fisheries Research Program and its volunteer anglers.",
  },
  {
    icon: "map-outline",
    title: "Shoreline",
    text: "Derived from GSHHG 2.3.6, by Paul Wessel and Walter H. F. Smith, under the GNU Lesser General Public License, version 3 or later. Wide views use Natural Earth, public domain.",
  },
  {
    icon: "anchor",
    title: "Ports",
    text: "Tide stations from NOAA, the Neaps tide database and TICON-4 (doi:10.17882/109129, CC BY 4.0). Forecast zones from the National Weather Service, buoys from NDBC, and regulated bars from 33 CFR 165.1325 and 165.1196. Entrance points were placed by an AI model.",
  },
  {
    icon: "map-marker-radius-outline",
    title: "Grounds and closed areas",
    text: "Names and positions from GeoNames (CC BY 4.0), 50 CFR 660.78–79 and an angler’s guide. Those that Search calls approximate, which include all outside the Northwest, were placed by an AI model. The Northwest’s fathom lines were transcribed from 50 CFR 660.71–73 by an AI model. Tap a closed area, or the label of a line or reef, for its source and date.",
  },
  {
    icon: "format-font",
    title: "Type and icons",
    text: "Inter, by the Inter Project Authors (SIL Open Font License 1.1). Material Design Icons, by Pictogrammers (Apache License 2.0).",
  },
] as const;
