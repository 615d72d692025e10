import grounds from "./data/grounds.json";
import type { Ground } from "./schemas";

export const GROUNDS = grounds as readonly Ground[];
