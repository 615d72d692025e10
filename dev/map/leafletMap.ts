import type { MapPrimitives } from "@/services/map";
import "leaflet/dist/leaflet.css";
import { Marker } from "./Marker";
import { Image, Line, Polygon } from "./shapes";
import { Surface } from "./Surface";

/** The browser's base map. It has no tiles: all that it shows is what the app draws. */
export const leafletMap: MapPrimitives = { Surface, Image, Line, Polygon, Marker };
