import { Result } from 'neverthrow';
import { z } from 'zod';

/** SQLite returns a boolean as 0 or 1. */
export const booleanColumnSchema = z.literal([true, false, 0, 1]).transform(Boolean);

const parseJson = Result.fromThrowable((text: string): unknown => JSON.parse(text));

/** Malformed JSON becomes `undefined`, which the schema of the decoded value then rejects. */
export const jsonColumnSchema = z.string().transform((text) => parseJson(text).unwrapOr(undefined));
