import { z } from 'zod';

import { manualConditionsSchema } from '../atmosphere/conditions';
import { distanceUnitSchema, type UserData } from '../data/userData';
import { customLoadSchema } from '../loads/load';
import { rifleSchema } from '../rifles/rifle';
import { formatIsoDate } from '../time';

export const BACKUP_FORMAT = 'range-card-backup';
export const BACKUP_VERSION = 1;

/** The content of a backup. Unknown keys are dropped. */
export const backupSchema = z.object({
  distanceUnit: distanceUnitSchema,
  manualConditions: manualConditionsSchema.nullable(),
  rifles: z.array(rifleSchema, { error: 'must be a list' }),
  customLoads: z.array(customLoadSchema, { error: 'must be a list' }),
});
export type Backup = z.infer<typeof backupSchema>;

/** The ruler calibration belongs to one screen, and the lookup to one consent, so neither is saved. */
export function serializeBackup({ rifles, customLoads, settings }: UserData, now: Date): string {
  const file = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    savedAt: now.toISOString(),
    distanceUnit: settings.distanceUnit,
    manualConditions: settings.manualConditions,
    rifles,
    customLoads,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function createBackupFileName(now: Date): string {
  return `range-card-backup-${formatIsoDate(now)}.json`;
}
