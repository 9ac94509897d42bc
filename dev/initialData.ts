import type { DentalCase, Notation } from '../src/domain';
import { insertCase, updateSettings, type Database } from '../src/storage';

export interface InitialData {
  readonly disclaimerAccepted?: boolean;
  readonly notation?: Notation;
  readonly cases?: readonly (Pick<DentalCase, 'name' | 'design'> & { createdAt?: number })[];
}

/** Stores `initialData` through the app's repositories, and returns the IDs of its cases. */
export async function storeInitialData(
  database: Database,
  { cases = [], ...settings }: InitialData,
): Promise<string[]> {
  if (settings.disclaimerAccepted || settings.notation) {
    (await updateSettings(database, settings))._unsafeUnwrap();
  }
  const caseIds: string[] = [];
  for (const initialCase of cases) {
    const result = await insertCase(database, { createdAt: Date.now(), ...initialCase });
    if (result.isErr()) {
      throw new Error(
        `insertCase failed for "${initialCase.name}": ${JSON.stringify(result.error)}`,
      );
    }
    caseIds.push(result.value.id);
  }
  return caseIds;
}
