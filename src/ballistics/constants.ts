export const INCHES_PER_FOOT = 12;
export const FEET_PER_YARD = 3;
export const INCHES_PER_YARD = 36;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const HPA_PER_INHG = 33.8639;
export const GRAVITY_FPS2 = 32.174;
