import type { MapPrimitives } from "@/services/map";
import { Image } from "./Image";
import { Marker } from "./Marker";
import { Line, Polygon } from "./shapes";
import { Surface } from "./Surface";

export const googleMap: MapPrimitives = { Surface, Image, Line, Polygon, Marker };
