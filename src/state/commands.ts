import { convertToManualConditions } from '../domain/atmosphere/conditions';
import type { Backup } from '../domain/backup/backupFile';
import { applyRestore, type ConflictChoice } from '../domain/backup/restore';
import * as updates from '../domain/data/updates';
import type { Settings, UserData } from '../domain/data/userData';
import type { CustomLoadValues } from '../domain/loads/load';
import { createSuccess, type Result } from '../domain/result';
import type { RifleValues } from '../domain/rifles/rifle';
import type { Clock } from '../services';

/** Resolves, and never rejects, once the change is stored and visible, or has failed. */
export type CommandResult = Promise<Result<UserData>>;

export type CommitUpdate = (update: (data: UserData) => Result<UserData>) => CommandResult;

export interface Commands {
  /** The form supplies `id`, so that a repeated save cannot add a second record. */
  saveRifle(id: string, values: RifleValues): CommandResult;
  updateRifle(id: string, changes: Partial<RifleValues>): CommandResult;
  setActiveRifle(id: string): CommandResult;
  deleteRifle(id: string): CommandResult;
  saveCustomLoad(id: string, values: CustomLoadValues): CommandResult;
  deleteCustomLoad(id: string): CommandResult;
  updateSettings(changes: Partial<Settings>): CommandResult;
  keepObservationAsManual(): CommandResult;
  restoreBackup(backup: Backup, choice: ConflictChoice): CommandResult;
}

function keepObservationAsManual(data: UserData): Result<UserData> {
  const { observation } = data.settings;
  if (!observation) return createSuccess(data);
  const manualConditions = convertToManualConditions(observation);
  return updates.updateSettings(data, { manualConditions, observation: null });
}

export function createCommands(commitUpdate: CommitUpdate, clock: Clock): Commands {
  const createStamp = (id: string): updates.RecordStamp => ({
    id,
    timestamp: new Date(clock.now()).toISOString(),
  });
  return {
    saveRifle: (id, values) =>
      commitUpdate((data) => updates.saveRifle(data, createStamp(id), values)),
    updateRifle: (id, changes) =>
      commitUpdate((data) => updates.updateRifle(data, createStamp(id), changes)),
    setActiveRifle: (id) => commitUpdate((data) => updates.setActiveRifle(data, id)),
    deleteRifle: (id) => commitUpdate((data) => updates.deleteRifle(data, id)),
    saveCustomLoad: (id, values) =>
      commitUpdate((data) => updates.saveCustomLoad(data, createStamp(id), values)),
    deleteCustomLoad: (id) => commitUpdate((data) => updates.deleteCustomLoad(data, id)),
    updateSettings: (changes) => commitUpdate((data) => updates.updateSettings(data, changes)),
    keepObservationAsManual: () => commitUpdate(keepObservationAsManual),
    restoreBackup: (backup, choice) => commitUpdate((data) => applyRestore(data, backup, choice)),
  };
}
