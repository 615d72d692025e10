import type { Bounds } from ".";
import type { Fishery } from "../species";

/** An area for which ocean data is ingested, with everything that differs from coast to coast. */
export interface Region extends Fishery {
  /** Part of every tile's id, so it never changes. */
  id: string;
  name: string;
  /** Regions may touch, but not overlap. */
  bounds: Bounds;
  defaultPortId: string;
  /** How anglers here speak of depth. */
  depthUnit: "feet" | "fathoms" | "meters";
  /** Which edition of each source reaches the region. Null or false where none does. */
  sources: {
    goes: "west" | "east" | null;
    /**
     * When GOES's temperatures are read. Far north its slanted view is coarser than ACSPO's, so it
     * only fills in while ACSPO has nothing recent.
     */
    goesSst: "always" | "fallback" | null;
    hasLightning: boolean;
    /** Satellite color in 750 m cells over the US sector, or in 4 km cells anywhere. */
    color: "sector" | "global";
    model: "wcofs" | "espc";
    waves: "wcoast.0p16" | "atlocn.0p16" | "epacif.0p16" | "global.0p25";
    radar: "CONUS" | "ALASKA" | "HAWAII" | null;
  };
  /** The Weather Service's bulletins for waters beyond its coastal zones. */
  offshoreBulletins: string[];
  /** The office that writes a listed zone's bulletin, by the start of the zone's id. */
  coastalOffices?: Record<string, string>;
  /** Where a small craft advisory starts. If a region spans two sets of limits, it has the lower. */
  advisory: { windKt: number; seasFt: number };
  /** The longest ebb on its bars in the predictions for January to June 2027, rounded up. At least 8.5. */
  longestEbbHours: number;
  /** Set where the tide is a foot or two, and often ebbs once a day. */
  hasSmallTide?: boolean;
  /** The ends of the color scales, in psu and knots. */
  scales: Record<"salinity" | "currents", { low: number; high: number }>;
  /** Links to the fishing rules, by a port's state or province. */
  rules: Partial<Record<string, { name: string; url: string }>>;
}

/** Every region. Apart from the sources and the advisory limits, the choices are model-labelled. */
export const REGIONS: readonly Region[] = [
  {
    id: "pnw",
    name: "Pacific Northwest",
    bounds: { south: 40, west: -130, north: 50, east: -122 },
    defaultPortId: "westport-wa",
    basin: "pacific",
    isSurveyed: true,
    species: [
      { id: "albacore", runNm: 60 },
      { id: "coho", runNm: 25 },
      { id: "chinook", runNm: 25 },
      { id: "halibut", runNm: 40 },
      { id: "lingcod", runNm: 25 },
      { id: "rockfish", alias: "bass", runNm: 20 },
      { id: "shelfRockfish", runNm: 35 },
      { id: "bluefin", runNm: 60 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "west",
      goesSst: "fallback",
      hasLightning: true,
      color: "sector",
      model: "wcofs",
      waves: "wcoast.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["PZ5", "PZ6"],
    coastalOffices: { PZZ1: "SEW", PZZ2: "PQR", PZZ3: "MFR", PZZ4: "EKA" },
    advisory: { windKt: 21, seasFt: 10 },
    longestEbbHours: 9.5,
    scales: { salinity: { low: 28, high: 34 }, currents: { low: 0, high: 2 } },
    rules: {
      WA: { name: "Washington", url: "https://wdfw.wa.gov/fishing/regulations" },
      OR: { name: "Oregon", url: "https://myodfw.com/fishing/marine-zone" },
      CA: { name: "California", url: "https://wildlife.ca.gov/Fishing/Ocean" },
      BC: {
        name: "British Columbia",
        url: "https://www.pac.dfo-mpo.gc.ca/fm-gp/rec/index-eng.html",
      },
    },
  },
  {
    id: "california",
    name: "Central California",
    bounds: { south: 35, west: -126, north: 40, east: -120 },
    defaultPortId: "san-francisco-ca",
    basin: "pacific",
    isSurveyed: true,
    species: [
      { id: "chinook", name: "King salmon", runNm: 25 },
      { id: "rockfish", runNm: 20 },
      { id: "lingcod", runNm: 25 },
      { id: "shelfRockfish", runNm: 35 },
      { id: "albacore", runNm: 60 },
      { id: "bluefin", runNm: 60 },
      { id: "swordfish", runNm: 40 },
      { id: "halibut", name: "Pacific halibut", runNm: 40 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "west",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "wcofs",
      waves: "wcoast.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["PZ6"],
    advisory: { windKt: 21, seasFt: 10 },
    longestEbbHours: 10.5,
    scales: { salinity: { low: 31, high: 34 }, currents: { low: 0, high: 2 } },
    rules: {
      CA: { name: "California", url: "https://wildlife.ca.gov/Fishing/Ocean" },
    },
  },
  {
    id: "socal",
    name: "Southern California",
    bounds: { south: 28, west: -126, north: 35, east: -115 },
    defaultPortId: "san-diego-ca",
    basin: "pacific",
    isSurveyed: true,
    species: [
      { id: "bluefin", runNm: 60 },
      { id: "yellowtail", runNm: 40 },
      { id: "yellowfin", runNm: 60 },
      { id: "dorado", runNm: 60 },
      { id: "stripedMarlin", runNm: 50 },
      { id: "swordfish", runNm: 30 },
      { id: "rockfish", runNm: 20 },
      { id: "shelfRockfish", runNm: 35 },
      { id: "lingcod", runNm: 25 },
      { id: "albacore", runNm: 80 },
      { id: "bigeye", runNm: 80 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "west",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "wcofs",
      waves: "wcoast.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["PZ6", "PZ7"],
    advisory: { windKt: 21, seasFt: 10 },
    longestEbbHours: 10.5,
    scales: { salinity: { low: 33, high: 34.5 }, currents: { low: 0, high: 2 } },
    rules: {
      CA: { name: "California", url: "https://wildlife.ca.gov/Fishing/Ocean" },
      BCN: { name: "Mexican", url: "https://www.gob.mx/conapesca" },
    },
  },
  {
    id: "baja",
    name: "Baja California",
    bounds: { south: 22, west: -115, north: 32, east: -108 },
    defaultPortId: "cabo-san-lucas-bcs",
    basin: "pacific",
    species: [
      { id: "dorado", runNm: 30 },
      { id: "stripedMarlin", runNm: 35 },
      { id: "yellowfin", runNm: 40 },
      { id: "wahoo", runNm: 30 },
      { id: "blueMarlin", runNm: 35 },
      { id: "sailfish", runNm: 30 },
      { id: "yellowtail", runNm: 30 },
      { id: "swordfish", runNm: 35 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "west",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "espc",
      waves: "global.0p25",
      radar: null,
    },
    offshoreBulletins: ["PZ7"],
    advisory: { windKt: 21, seasFt: 10 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 33, high: 36 }, currents: { low: 0, high: 2 } },
    rules: {
      BCS: { name: "Mexican", url: "https://www.gob.mx/conapesca" },
    },
  },
  {
    id: "gulf",
    name: "The Gulf",
    bounds: { south: 23, west: -98, north: 31, east: -81.5 },
    defaultPortId: "venice-la",
    basin: "atlantic",
    species: [
      { id: "yellowfin", runNm: 80 },
      { id: "redSnapper", runNm: 50 },
      { id: "grouper", runNm: 60 },
      { id: "dorado", name: "Mahi-mahi", runNm: 70 },
      { id: "wahoo", runNm: 70 },
      { id: "blackfin", runNm: 60 },
      { id: "blueMarlin", runNm: 90 },
      { id: "whiteMarlin", runNm: 80 },
      { id: "sailfish", runNm: 60 },
      { id: "swordfish", runNm: 80 },
      { id: "blackSeaBass", runNm: 25 },
    ],
    depthUnit: "feet",
    sources: {
      goes: "east",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "espc",
      waves: "atlocn.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["NT4"],
    advisory: { windKt: 20, seasFt: 7 },
    longestEbbHours: 18.5,
    hasSmallTide: true,
    scales: { salinity: { low: 25, high: 37 }, currents: { low: 0, high: 4 } },
    rules: {
      TX: {
        name: "Texas",
        url: "https://tpwd.texas.gov/regulations/outdoor-annual/fishing/saltwater-fishing",
      },
      LA: {
        name: "Louisiana",
        url: "https://www.wlf.louisiana.gov/page/recreational-saltwater-finfish",
      },
      MS: { name: "Mississippi", url: "https://dmr.ms.gov/recreational-catch-limits/" },
      AL: { name: "Alabama", url: "https://www.outdooralabama.com/fishing/saltwater-fishing" },
      FL: { name: "Florida", url: "https://myfwc.com/fishing/saltwater/recreational/" },
    },
  },
  {
    id: "southeast",
    name: "Florida to Hatteras",
    bounds: { south: 23, west: -81.5, north: 36, east: -73 },
    defaultPortId: "hatteras-nc",
    basin: "atlantic",
    species: [
      { id: "dorado", name: "Dolphin", runNm: 70 },
      { id: "yellowfin", runNm: 75 },
      { id: "wahoo", runNm: 70 },
      { id: "blackfin", runNm: 70 },
      { id: "sailfish", runNm: 60 },
      { id: "blueMarlin", runNm: 80 },
      { id: "whiteMarlin", runNm: 75 },
      { id: "swordfish", runNm: 85 },
      { id: "bluefin", runNm: 45 },
      { id: "bigeye", runNm: 60 },
      { id: "grouper", runNm: 50 },
      { id: "redSnapper", runNm: 45 },
      { id: "blackSeaBass", runNm: 30 },
    ],
    depthUnit: "feet",
    sources: {
      goes: "east",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "espc",
      waves: "atlocn.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["NT2", "NT5", "NT4"],
    advisory: { windKt: 20, seasFt: 6 },
    longestEbbHours: 9.5,
    scales: { salinity: { low: 32, high: 37 }, currents: { low: 0, high: 5 } },
    rules: {
      FL: { name: "Florida", url: "https://myfwc.com/fishing/saltwater/recreational/" },
      GA: { name: "Georgia", url: "https://coastalgadnr.org/Limits" },
      SC: { name: "South Carolina", url: "https://www.dnr.sc.gov/regulations.html" },
      NC: {
        name: "North Carolina",
        url: "https://www.deq.nc.gov/about/divisions/marine-fisheries",
      },
    },
  },
  {
    id: "northeast",
    name: "Virginia to Maine",
    bounds: { south: 36, west: -77, north: 45, east: -65 },
    defaultPortId: "montauk-ny",
    basin: "atlantic",
    species: [
      { id: "bluefin", runNm: 60 },
      { id: "yellowfin", runNm: 100 },
      { id: "bigeye", runNm: 100 },
      { id: "albacore", name: "Longfin", runNm: 100 },
      { id: "dorado", name: "Mahi-mahi", runNm: 90 },
      { id: "whiteMarlin", runNm: 100 },
      { id: "blueMarlin", runNm: 100 },
      { id: "swordfish", runNm: 100 },
      { id: "wahoo", runNm: 100 },
      { id: "blackSeaBass", runNm: 25 },
      { id: "cod", runNm: 40 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "east",
      goesSst: "always",
      hasLightning: true,
      color: "sector",
      model: "espc",
      waves: "atlocn.0p16",
      radar: "CONUS",
    },
    offshoreBulletins: ["NT1", "NT2"],
    advisory: { windKt: 25, seasFt: 5 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 30, high: 37 }, currents: { low: 0, high: 4 } },
    rules: {
      VA: {
        name: "Virginia",
        url: "https://www.mrc.virginia.gov/regulations/swrecfishingrules.shtm",
      },
      MD: {
        name: "Maryland",
        url: "https://dnr.maryland.gov/fisheries/pages/regulations/index.aspx",
      },
      DE: { name: "Delaware", url: "https://dnrec.delaware.gov/fish-wildlife/fishing/" },
      NJ: { name: "New Jersey", url: "https://dep.nj.gov/njfw/fishing/marine/" },
      NY: { name: "New York", url: "https://dec.ny.gov/things-to-do/saltwater-fishing" },
      CT: { name: "Connecticut", url: "https://portal.ct.gov/deep/fishing/ct-fishing" },
      RI: {
        name: "Rhode Island",
        url: "https://dem.ri.gov/natural-resources-bureau/marine-fisheries",
      },
      MA: {
        name: "Massachusetts",
        url: "https://www.mass.gov/info-details/recreational-saltwater-fishing-regulations",
      },
      NH: {
        name: "New Hampshire",
        url: "https://www.wildlife.nh.gov/saltwater-fisheries-new-hampshire",
      },
      ME: { name: "Maine", url: "https://www.maine.gov/dmr/fisheries/recreational" },
    },
  },
  {
    id: "hawaii",
    name: "Hawaii",
    bounds: { south: 17, west: -162, north: 24, east: -153 },
    defaultPortId: "kailua-kona-hi",
    basin: "hawaii",
    species: [
      { id: "blueMarlin", runNm: 20 },
      { id: "yellowfin", name: "Ahi", runNm: 30 },
      { id: "dorado", name: "Mahimahi", runNm: 25 },
      { id: "wahoo", name: "Ono", runNm: 15 },
      { id: "stripedMarlin", runNm: 20 },
      { id: "bigeye", runNm: 35 },
      { id: "albacore", name: "Tombo", runNm: 35 },
      { id: "sailfish", runNm: 20 },
      { id: "swordfish", runNm: 25 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: "west",
      goesSst: "always",
      hasLightning: true,
      color: "global",
      model: "espc",
      waves: "epacif.0p16",
      radar: "HAWAII",
    },
    offshoreBulletins: ["HFO"],
    advisory: { windKt: 25, seasFt: 10 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 34, high: 35.5 }, currents: { low: 0, high: 2 } },
    rules: {
      HI: { name: "Hawaii", url: "https://dlnr.hawaii.gov/dar/fishing/fishing-regulations/" },
    },
  },
  {
    id: "bc",
    name: "British Columbia",
    bounds: { south: 50, west: -135, north: 54, east: -123 },
    defaultPortId: "winter-harbour-bc",
    basin: "pacific",
    species: [
      { id: "chinook", runNm: 25 },
      { id: "coho", runNm: 25 },
      { id: "halibut", runNm: 30 },
      { id: "lingcod", runNm: 25 },
      { id: "rockfish", runNm: 20 },
      { id: "shelfRockfish", runNm: 30 },
      { id: "albacore", runNm: 60 },
    ],
    depthUnit: "feet",
    sources: {
      goes: "west",
      goesSst: "fallback",
      hasLightning: false,
      color: "sector",
      model: "espc",
      waves: "global.0p25",
      radar: null,
    },
    offshoreBulletins: [],
    advisory: { windKt: 20, seasFt: 10 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 28, high: 34 }, currents: { low: 0, high: 2 } },
    rules: {
      BC: {
        name: "British Columbia",
        url: "https://www.pac.dfo-mpo.gc.ca/fm-gp/rec/index-eng.html",
      },
    },
  },
  {
    id: "panhandle",
    name: "Southeast Alaska",
    bounds: { south: 54, west: -142, north: 60, east: -129 },
    defaultPortId: "sitka-ak",
    basin: "pacific",
    species: [
      { id: "halibut", runNm: 30 },
      { id: "chinook", name: "King salmon", runNm: 20 },
      { id: "coho", name: "Silver salmon", runNm: 20 },
      { id: "lingcod", runNm: 30 },
      { id: "rockfish", alias: "bass", runNm: 20 },
      { id: "shelfRockfish", runNm: 30 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: null,
      goesSst: null,
      hasLightning: false,
      color: "sector",
      model: "espc",
      waves: "global.0p25",
      radar: "ALASKA",
    },
    offshoreBulletins: ["AJK"],
    advisory: { windKt: 23, seasFt: 8 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 26, high: 33 }, currents: { low: 0, high: 2 } },
    rules: {
      AK: {
        name: "Alaska",
        url: "https://www.adfg.alaska.gov/index.cfm?adfg=fishregulations.sport",
      },
    },
  },
  {
    id: "alaska",
    name: "Gulf of Alaska",
    bounds: { south: 56, west: -156, north: 62, east: -142 },
    defaultPortId: "homer-ak",
    basin: "pacific",
    species: [
      { id: "halibut", runNm: 50 },
      { id: "chinook", name: "King salmon", runNm: 20 },
      { id: "coho", name: "Silver salmon", runNm: 20 },
      { id: "lingcod", runNm: 55 },
      { id: "rockfish", alias: "bass", runNm: 40 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: null,
      goesSst: null,
      hasLightning: false,
      color: "global",
      model: "espc",
      waves: "global.0p25",
      radar: "ALASKA",
    },
    offshoreBulletins: ["AER", "AJK"],
    advisory: { windKt: 23, seasFt: 8 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 26, high: 33 }, currents: { low: 0, high: 3 } },
    rules: {
      AK: {
        name: "Alaska",
        url: "https://www.adfg.alaska.gov/index.cfm?adfg=fishregulations.sport",
      },
    },
  },
  {
    id: "aleutians",
    name: "Eastern Aleutians",
    bounds: { south: 52, west: -170, north: 56, east: -163 },
    defaultPortId: "unalaska-ak",
    basin: "pacific",
    species: [
      { id: "halibut", runNm: 25 },
      { id: "chinook", name: "King salmon", runNm: 20 },
      { id: "coho", name: "Silver salmon", runNm: 20 },
      { id: "rockfish", runNm: 20 },
    ],
    depthUnit: "fathoms",
    sources: {
      goes: null,
      goesSst: null,
      hasLightning: false,
      color: "global",
      model: "espc",
      waves: "global.0p25",
      radar: null,
    },
    offshoreBulletins: ["AER"],
    advisory: { windKt: 23, seasFt: 8 },
    longestEbbHours: 8.5,
    scales: { salinity: { low: 30, high: 34 }, currents: { low: 0, high: 3 } },
    rules: {
      AK: {
        name: "Alaska",
        url: "https://www.adfg.alaska.gov/index.cfm?adfg=fishregulations.sport",
      },
    },
  },
];
