import type { Port } from "../../chart";

export interface CurrentStation {
  /** NOAA's id. */
  id: string;
  name: string;
}

/**
 * NOAA's current stations, each with the ports that it stands for. A station must lie in the
 * entrance that a port's boats go to sea by or, inland, in the channel off the harbor. The nearest is
 * often neither: the current differs within a mile, so a port with no such station gets none.
 */
const STATIONS: [id: string, name: string, ...portIds: string[]][] = [
  ["PCT1321", "Quillayute River entrance", "la-push-wa"],
  ["PCT1291", "Grays Harbor entrance", "westport-wa"],
  // Of the stations in the river's mouth, the one in midchannel ebbs hardest.
  [
    "PCT1106",
    "Sand Island, midchannel",
    "ilwaco-wa",
    "chinook-wa",
    "astoria-or",
    "warrenton-or",
    "hammond-or",
  ],
  ["PCT1096", "Tillamook Bay entrance", "garibaldi-or"],
  ["PCT1076", "Yaquina Bay entrance", "newport-or"],
  ["PCT1066", "Umpqua River entrance", "winchester-bay-or"],
  ["PCT1061", "Coos Bay entrance", "charleston-or"],
  ["PCT1056", "Coquille River entrance", "bandon-or"],
  // The nearer station in the bar channel lies beside the stream, and reads a sixth of this one.
  ["HUB0402", "Humboldt Bay entrance channel", "eureka-ca", "fields-landing-ca"],
  ["SFB1201", "San Francisco Bay entrance", "san-francisco-ca", "sausalito-ca", "berkeley-ca"],
  ["lb0101", "Queens Gate", "long-beach-ca"],
  ["PCT0031", "San Diego Bay entrance", "san-diego-ca"],

  ["PUG1642", "Strait of Juan de Fuca entrance", "neah-bay-wa"],
  ["PUG1638", "Ediz Hook", "port-angeles-wa"],
  ["PUG1623", "Point Wilson", "port-townsend-wa"],
  ["PUG1745", "San Juan Channel, Point George", "friday-harbor-wa"],
  ["PUG1719", "Spieden Channel", "roche-harbor-wa"],
  ["PUG1734", "Guemes Channel", "anacortes-wa"],
  ["PCT2301", "Drayton Harbor entrance", "blaine-wa"],
  ["PUG1609", "West of Mukilteo", "everett-wa"],
  ["PUG1503", "Off Edmonds", "edmonds-wa", "kingston-wa"],
  ["PUG1515", "West Point", "shilshole-bay-wa"],
  ["PUG1516", "Alki Point", "seattle-wa"],
  ["PUG1514", "Rich Passage", "bremerton-wa"],
  ["PUG1523", "Gig Harbor entrance", "gig-harbor-wa"],
  ["PUG1521", "Browns Point", "tacoma-wa"],
  ["PUG1540", "Budd Inlet entrance", "olympia-wa"],

  ["PCT2786", "Ketchikan", "ketchikan-ak"],
  ["PCT3356", "Craig Cannery", "craig-ak"],
  ["PCT3131", "West of Wrangell Harbor", "wrangell-ak"],
  ["SEA0103", "Wrangell Narrows", "petersburg-ak"],
  ["PCT4166", "Sitka Harbor channel", "sitka-ak"],
  ["SEA0805", "Point Salisbury", "juneau-ak"],
  ["PWS0732", "Channel Island", "cordova-ak"],
  ["COI1201", "Homer Spit", "homer-ak"],
  ["KOD0903", "Kodiak Harbor Narrows", "kodiak-ak"],
  ["HAI1120", "Lahaina", "lahaina-hi"],

  ["STX1820", "Brazos Santiago Pass entrance", "port-isabel-tx"],
  ["cc0302", "Aransas Pass, midchannel", "port-aransas-tx"],
  ["mg0201", "Matagorda entrance channel", "port-oconnor-tx"],
  ["g06010", "Galveston Bay entrance channel", "galveston-tx"],
  ["ACT8831", "Sabine Pass, off Texas Point", "sabine-pass-tx"],
  ["ACT8781", "Barataria Pass", "grand-isle-la"],
  ["MOB1101", "Mobile Bay entrance", "dauphin-island-al"],
  ["ACT8716", "Pensacola Bay entrance", "pensacola-fl"],
  ["SAB0803", "St. Andrew Bay entrance", "panama-city-fl"],
  ["ACT8656", "Clearwater Pass", "clearwater-fl"],
  ["JOP1101", "Johns Pass entrance", "madeira-beach-fl"],
  ["ACT8371", "Big Sarasota Pass", "sarasota-fl"],
  ["FLK1301", "Key West, off Fort Taylor", "key-west-fl"],

  ["MIH0901", "Miami Harbor entrance", "miami-fl"],
  ["PEV0901", "Port Everglades entrance", "fort-lauderdale-fl"],
  ["LWI0901", "Lake Worth Inlet", "palm-beach-fl"],
  ["FPI0901", "Fort Pierce Inlet entrance", "fort-pierce-fl"],
  ["SJR9801", "St. Johns River entrance", "mayport-fl"],
  ["ACT7806", "St. Simons Sound entrance", "st-simons-island-ga"],
  ["ACT7351", "Savannah River entrance", "savannah-ga"],
  ["ACT7286", "Calibogue Sound, Braddock Point", "hilton-head-island-sc"],
  ["ACT6636", "Charleston Harbor, between the jetties", "charleston-sc"],
  ["CFR1625", "Cape Fear River, Fort Caswell", "southport-nc"],
  ["ACT6341", "Beaufort Inlet, Fort Macon", "morehead-city-nc"],
  ["ACT6286", "Hatteras Inlet", "hatteras-nc"],
  ["ACT6281", "Oregon Inlet bridge", "oregon-inlet-nc"],
  ["ACT4076", "Cape Henlopen", "lewes-de"],
  ["CAM0001", "Cape May Harbor entrance", "cape-may-nj"],
  ["ACT4011", "Absecon Inlet", "atlantic-city-nj"],
  ["ACT4001", "Barnegat Inlet", "barnegat-light-nj"],
  ["ACT3986", "Manasquan Inlet", "point-pleasant-nj"],
  ["ACT3546", "Jones Inlet", "freeport-ny"],
  ["LIS1004", "New London Harbor entrance", "new-london-ct"],
  ["ACT2276", "Point Judith Pond entrance", "point-judith-ri"],
  ["ACT0836", "Gloucester Harbor entrance", "gloucester-ma"],
  ["ACT0816", "Merrimack River entrance", "newburyport-ma"],
  ["CAB1401", "Portland Harbor entrance", "portland-me"],
];

export function currentStationOf(port: Port): CurrentStation | null {
  const row = STATIONS.find(([, , ...portIds]) => portIds.includes(port.id));
  return row ? { id: row[0], name: row[1] } : null;
}
