declare module "magvar" {
  /** The World Magnetic Model's variation in degrees, positive to the east. */
  export function magvar(lat: number, lon: number, altitudeKm?: number, when?: Date): number;
}
