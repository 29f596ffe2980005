import { z } from 'zod';

import { findRifleWithMissingLoad } from '../data/userData';
import { MAX_CUSTOM_LOAD_COUNT } from '../loads/load';
import { parseJson } from '../parseJson';
import { createFailure, createSuccess, type Result } from '../result';
import { MAX_RIFLE_COUNT } from '../rifles/rifle';
import { MAX_NAME_LENGTH } from '../validation/limits';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backupFile';

const MAX_BACKUP_SIZE_MB = 2;
const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

/** Checked before the records, so that a wrong, newer or oversized file is refused at once. */
const envelopeSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
  rifles: z.array(z.unknown()).catch([]),
  customLoads: z.array(z.unknown()).catch([]),
});
type Envelope = z.infer<typeof envelopeSchema>;

const namedRecordSchema = z.object({ name: z.string().optional(), label: z.string().optional() });

/** Null if a file of `sizeBytes` may be read. */
export function findBackupSizeError(sizeBytes: number): string | null {
  return sizeBytes > MAX_BACKUP_SIZE_BYTES
    ? `This file is over ${MAX_BACKUP_SIZE_MB} MB, which is too large to be a Range Card backup.`
    : null;
}

/** Null if these counts are within the record limits. `subject` starts the sentence. */
export function findRecordCountError(
  subject: string,
  { rifles, customLoads }: Pick<Envelope, 'rifles' | 'customLoads'>,
): string | null {
  if (rifles.length > MAX_RIFLE_COUNT) {
    return `${subject} ${rifles.length} rifles, and Range Card holds up to ${MAX_RIFLE_COUNT}.`;
  }
  if (customLoads.length > MAX_CUSTOM_LOAD_COUNT) {
    return `${subject} ${customLoads.length} loads of your own, and Range Card holds up to ${MAX_CUSTOM_LOAD_COUNT}.`;
  }
  return null;
}

function findVersionError({ version }: Envelope): string | null {
  if (version === BACKUP_VERSION) return null;
  return typeof version === 'number' && version > BACKUP_VERSION
    ? 'This backup comes from a newer version of Range Card. Update the app, then restore it.'
    : `In this backup, “version” must be the number ${BACKUP_VERSION}.`;
}

function describeIssue({ path, message }: z.core.$ZodIssue, envelope: Envelope): string {
  const [listKey, index, ...fieldPath] = path;
  if ((listKey !== 'rifles' && listKey !== 'customLoads') || typeof index !== 'number') {
    return `In this backup, “${path.join('.')}” ${message}.`;
  }
  const record = namedRecordSchema.safeParse(envelope[listKey][index]).data;
  const name = (record?.name ?? record?.label)?.slice(0, MAX_NAME_LENGTH);
  const subject = `${listKey === 'rifles' ? 'rifle' : 'load'} ${name ? `“${name}”` : index + 1}`;
  return fieldPath.length > 0
    ? `In ${subject}, “${fieldPath.join('.')}” ${message}.`
    : `In this backup, ${subject} ${message}.`;
}

function findRepeatedRecord<Item extends { id: string }>(items: readonly Item[]): Item | undefined {
  const lastItemsById = new Map(items.map((item) => [item.id, item]));
  return items.find((item) => lastItemsById.get(item.id) !== item);
}

function findReferenceError(backup: Backup): string | null {
  const repeatedRifle = findRepeatedRecord(backup.rifles);
  if (repeatedRifle)
    return `Rifle “${repeatedRifle.name}” shares its id with another rifle in this backup.`;
  const repeatedLoad = findRepeatedRecord(backup.customLoads);
  if (repeatedLoad)
    return `Load “${repeatedLoad.label}” shares its id with another load in this backup.`;

  const rifle = findRifleWithMissingLoad(backup);
  if (!rifle) return null;
  return rifle.loadRef.kind === 'custom'
    ? `Rifle “${rifle.name}” uses a load that is missing from this backup.`
    : `Rifle “${rifle.name}” uses a load that is missing from this app’s library. Update the app, then restore it.`;
}

/** Validates the whole file. A failure's message names the cause, and the rifle where there is one. */
export function parseBackup(text: string): Result<Backup> {
  // `trim` also removes a byte-order mark.
  const json = parseJson(text.trim());
  if (json === undefined) {
    return createFailure(
      'This file is cut short or damaged, or is not a Range Card backup: it is not complete JSON.',
    );
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope)
    return createFailure('This file is not a Range Card backup. It may come from another app.');

  const envelopeError =
    findVersionError(envelope) ?? findRecordCountError('This backup has', envelope);
  if (envelopeError) return createFailure(envelopeError);

  const parsed = backupSchema.safeParse(json, { error: () => 'is missing or not valid' });
  if (!parsed.success) return createFailure(describeIssue(parsed.error.issues[0]!, envelope));

  const referenceError = findReferenceError(parsed.data);
  return referenceError ? createFailure(referenceError) : createSuccess(parsed.data);
}
