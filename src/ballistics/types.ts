export type DragModel = 'G1' | 'G7';

export interface Atmosphere {
  tempF: number;
  /** Station pressure, not corrected to sea level. */
  pressureInHg: number;
  humidityPct: number;
}

export interface Projectile {
  bc: number;
  dragModel: DragModel;
  mvFps: number;
}

export interface TrajectoryInput extends Projectile {
  sightHeightIn: number;
  zeroRangeYd: number;
  /** Path at `zeroRangeYd`. Default 0. */
  zeroOffsetIn?: number;
  /** Full-value crosswind. Default 0. */
  windMph?: number;
  /** Inclination of the line of sight, positive uphill. Default 0. */
  lookAngleDeg?: number;
  atmosphere: Atmosphere;
  /** Atmosphere in which the rifle was zeroed. Default `atmosphere`. */
  zeroAtmosphere?: Atmosphere;
}

/** State of the bullet. Range is along the line of sight; path is perpendicular, positive above. */
export interface Sample {
  rangeYd: number;
  pathIn: number;
  /** Derivative of `pathIn` with respect to `rangeYd`. */
  slopeInPerYd: number;
  velocityFps: number;
  timeS: number;
}
