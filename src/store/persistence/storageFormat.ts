import { z } from "zod/v3";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "fretwren";

export const HISTORY_COLLECTIONS = ["sessions", "questions", "positionStats", "mastery"] as const;
export type Collection =
  | (typeof HISTORY_COLLECTIONS)[number]
  | "settings"
  | "tunings"
  | "metronome";

/** Identifies a collection's main value or, with `index`, one of its numbered values. */
export interface ValueAddress {
  collection: Collection;
  index?: number;
}

/** Present from the start to the end of a progress reset. */
export const PENDING_RESET_KEY = `${KEY_PREFIX}/pendingReset`;

export function getStorageKey({ collection, index }: ValueAddress): string {
  return index === undefined
    ? `${KEY_PREFIX}/${collection}`
    : `${KEY_PREFIX}/${collection}/${index}`;
}

export function getBackupKey(address: ValueAddress, epochMs: number): string {
  return `${getStorageKey(address)}/backup-${epochMs}`;
}

/** True for the main, numbered and backup keys of `collection`. */
export function isCollectionKey(key: string, collection: Collection): boolean {
  return `${key}/`.startsWith(`${getStorageKey({ collection })}/`);
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export class NewerFormatError extends Error {}

/** Throws NewerFormatError for a later format version, and another error for invalid `text`. */
export function decodeValue<Data>(text: string, schema: z.ZodType<Data>): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`Format version ${version} is newer than ${FORMAT_VERSION}`);
  }
  return schema.parse(data);
}
