import { MAX_CUSTOM_LOAD_COUNT, type CustomLoadValues } from '../loads/load';
import { createFailure, createSuccess, type Result } from '../result';
import { MAX_RIFLE_COUNT, type Rifle, type RifleValues } from '../rifles/rifle';
import { formatNameList } from '../units/format';
import { findActiveRifle, type Settings, type UserData } from './userData';

// Pure transitions of the user data. A failure's message is shown to the user.

export const RIFLE_LIMIT_MESSAGE = `Range Card holds up to ${MAX_RIFLE_COUNT} rifles. Delete one to add another.`;
const CUSTOM_LOAD_LIMIT_MESSAGE = `Range Card holds up to ${MAX_CUSTOM_LOAD_COUNT} of your own loads. Delete one to add another.`;
const MISSING_RIFLE_MESSAGE = 'This rifle has been deleted.';

export interface RecordStamp {
  id: string;
  /** ISO 8601. */
  timestamp: string;
}

/** Marks rifle `id` as the only active one. Rifles that do not change keep their identity. */
export function markActiveRifle(rifles: readonly Rifle[], id: string | undefined): Rifle[] {
  return rifles.map((rifle) => {
    const isActive = rifle.id === id;
    return rifle.isActive === isActive ? rifle : { ...rifle, isActive };
  });
}

/** The active rifle, or where none is marked the newest. */
export function chooseActiveRifle(rifles: readonly Rifle[]): Rifle | undefined {
  const findNewer = (newest: Rifle | undefined, rifle: Rifle): Rifle =>
    newest && Date.parse(newest.createdAt) > Date.parse(rifle.createdAt) ? newest : rifle;
  return findActiveRifle(rifles) ?? rifles.reduce(findNewer, undefined);
}

export function updateRifle(
  data: UserData,
  { id, timestamp }: RecordStamp,
  changes: Partial<RifleValues>,
): Result<UserData> {
  if (!data.rifles.some((rifle) => rifle.id === id)) return createFailure(MISSING_RIFLE_MESSAGE);
  const rifles = data.rifles.map((rifle) =>
    rifle.id === id ? { ...rifle, ...changes, updatedAt: timestamp } : rifle,
  );
  return createSuccess({ ...data, rifles });
}

/** Updates the rifle with this id, or adds it and makes it active. */
export function saveRifle(
  data: UserData,
  stamp: RecordStamp,
  values: RifleValues,
): Result<UserData> {
  const { id, timestamp } = stamp;
  if (data.rifles.some((rifle) => rifle.id === id)) return updateRifle(data, stamp, values);
  if (data.rifles.length >= MAX_RIFLE_COUNT) return createFailure(RIFLE_LIMIT_MESSAGE);
  const rifle = { ...values, id, isActive: true, createdAt: timestamp, updatedAt: timestamp };
  return createSuccess({ ...data, rifles: markActiveRifle([...data.rifles, rifle], id) });
}

export function setActiveRifle(data: UserData, id: string): Result<UserData> {
  if (!data.rifles.some((rifle) => rifle.id === id)) return createFailure(MISSING_RIFLE_MESSAGE);
  return createSuccess({ ...data, rifles: markActiveRifle(data.rifles, id) });
}

export function deleteRifle(data: UserData, id: string): Result<UserData> {
  const rifles = data.rifles.filter((rifle) => rifle.id !== id);
  return createSuccess({ ...data, rifles: markActiveRifle(rifles, chooseActiveRifle(rifles)?.id) });
}

/** Updates the custom load with this id, or adds it. */
export function saveCustomLoad(
  data: UserData,
  { id, timestamp }: RecordStamp,
  values: CustomLoadValues,
): Result<UserData> {
  if (data.customLoads.some((load) => load.id === id)) {
    const customLoads = data.customLoads.map((load) =>
      load.id === id ? { ...load, ...values } : load,
    );
    return createSuccess({ ...data, customLoads });
  }
  if (data.customLoads.length >= MAX_CUSTOM_LOAD_COUNT)
    return createFailure(CUSTOM_LOAD_LIMIT_MESSAGE);
  const load = { ...values, id, createdAt: timestamp };
  return createSuccess({ ...data, customLoads: [...data.customLoads, load] });
}

/** The quoted names of the rifles that use custom load `id`, or null if none does. */
export function formatRiflesUsingLoad(rifles: readonly Rifle[], id: string): string | null {
  const names = rifles
    .filter(({ loadRef }) => loadRef.kind === 'custom' && loadRef.id === id)
    .map(({ name }) => name);
  return names.length > 0 ? formatNameList(names) : null;
}

export function findLoadDeletionError({ rifles }: UserData, id: string): string | null {
  const rifleNames = formatRiflesUsingLoad(rifles, id);
  return (
    rifleNames && `This load is used by ${rifleNames}. Choose another load there, then delete it.`
  );
}

export function deleteCustomLoad(data: UserData, id: string): Result<UserData> {
  const error = findLoadDeletionError(data, id);
  if (error) return createFailure(error);
  return createSuccess({ ...data, customLoads: data.customLoads.filter((load) => load.id !== id) });
}

/** An observation is kept only while the lookup is on. */
export function updateSettings(data: UserData, changes: Partial<Settings>): Result<UserData> {
  const settings = { ...data.settings, ...changes };
  if (!settings.isLookupEnabled) settings.observation = null;
  return createSuccess({ ...data, settings });
}
