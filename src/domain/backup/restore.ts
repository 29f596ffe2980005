import { dequal } from 'dequal/lite';

import { chooseActiveRifle, markActiveRifle } from '../data/updates';
import { findActiveRifle, type Settings, type UserData } from '../data/userData';
import type { CustomLoad } from '../loads/load';
import { createFailure, createSuccess, type Result } from '../result';
import type { Rifle } from '../rifles/rifle';
import type { Backup } from './backupFile';
import { findRecordCountError } from './parseBackup';

/** Whose values win where a record exists on both sides with different values. */
export type ConflictChoice = 'phone' | 'backup';

export interface RecordChanges<Item> {
  added: Item[];
  /** The backup's version of each record that the phone holds with other values. */
  conflicting: Item[];
}

export interface RestorePlan {
  rifles: RecordChanges<Rifle>;
  customLoads: RecordChanges<CustomLoad>;
  /** Only those that change. The phone's settings stay unless it has no rifles. */
  settings: Partial<Pick<Settings, 'distanceUnit' | 'manualConditions'>>;
}

/** Bookkeeping fields, which do not make two records differ. */
const IGNORED_FIELDS = { isActive: null, createdAt: null, updatedAt: null };

function compareRecords<Item extends { id: string }>(
  phoneItems: readonly Item[],
  backupItems: readonly Item[],
): RecordChanges<Item> {
  const phoneItemsById = new Map(phoneItems.map((item) => [item.id, item]));
  const changes: RecordChanges<Item> = { added: [], conflicting: [] };
  for (const item of backupItems) {
    const phoneItem = phoneItemsById.get(item.id);
    if (!phoneItem) changes.added.push(item);
    else if (!dequal({ ...phoneItem, ...IGNORED_FIELDS }, { ...item, ...IGNORED_FIELDS })) {
      changes.conflicting.push(item);
    }
  }
  return changes;
}

function compareSettings({ rifles, settings }: UserData, backup: Backup): RestorePlan['settings'] {
  if (rifles.length > 0) return {};
  const { distanceUnit, manualConditions } = backup;
  return {
    ...(distanceUnit !== settings.distanceUnit && { distanceUnit }),
    ...(!dequal(manualConditions, settings.manualConditions) && { manualConditions }),
  };
}

export function planRestore(data: UserData, backup: Backup): Result<RestorePlan> {
  const rifles = compareRecords(data.rifles, backup.rifles);
  const customLoads = compareRecords(data.customLoads, backup.customLoads);
  const countError = findRecordCountError('Restoring would make', {
    rifles: [...data.rifles, ...rifles.added],
    customLoads: [...data.customLoads, ...customLoads.added],
  });
  if (countError) return createFailure(`${countError} Delete some first.`);
  return createSuccess({ rifles, customLoads, settings: compareSettings(data, backup) });
}

export function hasConflicts({ rifles, customLoads }: RestorePlan): boolean {
  return rifles.conflicting.length + customLoads.conflicting.length > 0;
}

export function hasChanges(plan: RestorePlan): boolean {
  const addedCount = plan.rifles.added.length + plan.customLoads.added.length;
  return addedCount > 0 || hasConflicts(plan) || Object.keys(plan.settings).length > 0;
}

function mergeRecords<Item extends { id: string }>(
  phoneItems: readonly Item[],
  { added, conflicting }: RecordChanges<Item>,
  choice: ConflictChoice,
): Item[] {
  const replacements = new Map(
    choice === 'backup' ? conflicting.map((item) => [item.id, item]) : [],
  );
  return [...phoneItems.map((item) => replacements.get(item.id) ?? item), ...added];
}

/** Adds and replaces records; never deletes one. */
export function applyRestore(
  data: UserData,
  backup: Backup,
  choice: ConflictChoice,
): Result<UserData> {
  const plan = planRestore(data, backup);
  if (!plan.ok) return plan;
  const { rifles, customLoads, settings } = plan.value;
  const activeRifle = findActiveRifle(data.rifles) ?? chooseActiveRifle(backup.rifles);
  return createSuccess({
    rifles: markActiveRifle(mergeRecords(data.rifles, rifles, choice), activeRifle?.id),
    customLoads: mergeRecords(data.customLoads, customLoads, choice),
    settings: { ...data.settings, ...settings },
  });
}
