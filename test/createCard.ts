import { resolveConditions } from '../src/domain/atmosphere/conditions';
import { buildActiveCard } from '../src/domain/card/buildActiveCard';
import { START_TIME_MS } from './fakes/clock';
import { createHandloadSeed, createUserData } from './fakes/records';

/** The card of the active rifle in `seed`. */
export function createCard(seed) {
  const data = createUserData(seed);
  return buildActiveCard(data, resolveConditions(data.settings, START_TIME_MS));
}

export function createHandloadCard({ rifle = {}, load = {}, settings = {} } = {}) {
  return createCard({ ...createHandloadSeed(rifle, load), settings });
}

export const METRIC = { distanceUnit: 'm' };

/** Falls short of 750 yd, and cannot be zeroed at 600 yd. */
export const WEAKEST_LOAD = { bc: 0.05, dragModel: 'G1', mvFps: 800 };
