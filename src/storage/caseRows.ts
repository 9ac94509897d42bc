import { z } from 'zod';

import {
  ARCHES,
  caseNameSchema,
  classifyArch,
  dentalCaseSchema,
  EDENTULISM_LABEL,
  formatKennedyLabel,
  KENNEDY_CLASSES,
  type Arch,
  type DentalCase,
} from '../domain';
import { booleanColumnSchema, jsonColumnSchema } from './columnSchemas';
import type { NewRow, StoredRow } from './rows';

interface CaseRows<Row> {
  readonly caseRow: Row;
  readonly toothRows: readonly Row[];
  readonly componentRows: readonly Row[];
}

interface BaseCaseSummary {
  readonly id: string;
  /** The ID of the `cases` row, which changes with every save. */
  readonly revision: string;
  /** Empty if the stored name is invalid. */
  readonly name: string;
  readonly updatedAt: number;
}

interface ReadableCaseSummary extends BaseCaseSummary {
  readonly isReadable: true;
  readonly arch: Arch;
  readonly hasKennedyClass: boolean;
  readonly kennedyLabel: string;
}

interface UnreadableCaseSummary extends BaseCaseSummary {
  readonly isReadable: false;
}

/** What the `cases` row alone tells about a case. Only loading it validates the other rows. */
export type CaseSummary = ReadableCaseSummary | UnreadableCaseSummary;

const caseRowSchema = z.object({
  case_id: z.string().min(1),
  name: caseNameSchema,
  arch: z.enum(ARCHES),
  created_at: z.number(),
  updated_at: z.number().refine((timestamp) => !Number.isNaN(new Date(timestamp).getTime())),
  kennedy_class: z.enum([...KENNEDY_CLASSES, 'none']),
  modifications: z.int().nonnegative(),
  is_edentulous: booleanColumnSchema,
  framework_status: z.string(),
  clinical_conditions: jsonColumnSchema,
});

const toothRowSchema = z.object({
  position: z.number(),
  missing: booleanColumnSchema,
  undercut_location: z.string(),
  undercut_depth: z.number(),
  replacement_planned: booleanColumnSchema,
  used_as_abutment: booleanColumnSchema,
});

const componentRowSchema = z.object({
  sort_index: z.number(),
  type: z.string(),
  tooth_positions: jsonColumnSchema,
  detail: z.string(),
  source: z.string(),
});

const caseRowsSchema = z.object({
  caseRow: caseRowSchema,
  toothRows: z.array(toothRowSchema),
  componentRows: z.array(componentRowSchema),
});

export function encodeCase(dentalCase: DentalCase): CaseRows<NewRow> {
  const { dentition, components, frameworkStatus } = dentalCase.design;
  const classification = classifyArch(dentition).unwrapOr(null);
  return {
    caseRow: {
      case_id: dentalCase.id,
      name: dentalCase.name,
      arch: dentition.arch,
      created_at: dentalCase.createdAt,
      updated_at: dentalCase.updatedAt,
      kennedy_class: classification?.kennedyClass ?? 'none',
      modifications: classification?.modificationCount ?? 0,
      is_edentulous: classification === null,
      framework_status: frameworkStatus,
      clinical_conditions: JSON.stringify(dentition.clinicalConditions),
    },
    toothRows: dentition.teeth.map((tooth) => ({
      case_id: dentalCase.id,
      position: tooth.position,
      missing: tooth.missing,
      undercut_location: tooth.undercutLocation,
      undercut_depth: tooth.undercutDepth,
      replacement_planned: tooth.replacementPlanned,
      used_as_abutment: tooth.usedAsAbutment,
    })),
    componentRows: components.map((component, index) => ({
      case_id: dentalCase.id,
      sort_index: index,
      type: component.type,
      tooth_positions: JSON.stringify(component.toothPositions),
      detail: component.detail,
      source: component.source,
    })),
  };
}

/** Returns null if a row is invalid, or if the rows do not form a valid case. */
export function decodeCase(rows: CaseRows<StoredRow>): DentalCase | null {
  const parsedRows = caseRowsSchema.safeParse(rows);
  if (!parsedRows.success) return null;
  const { caseRow, toothRows, componentRows } = parsedRows.data;
  const teeth = toothRows
    .sort((first, second) => first.position - second.position)
    .map((row) => ({
      position: row.position,
      missing: row.missing,
      undercutLocation: row.undercut_location,
      undercutDepth: row.undercut_depth,
      replacementPlanned: row.replacement_planned,
      usedAsAbutment: row.used_as_abutment,
    }));
  const components = componentRows
    .sort((first, second) => first.sort_index - second.sort_index)
    .map((row) => ({
      type: row.type,
      toothPositions: row.tooth_positions,
      detail: row.detail,
      source: row.source,
    }));
  const parsedCase = dentalCaseSchema.safeParse({
    id: caseRow.case_id,
    name: caseRow.name,
    createdAt: caseRow.created_at,
    updatedAt: caseRow.updated_at,
    design: {
      dentition: { arch: caseRow.arch, teeth, clinicalConditions: caseRow.clinical_conditions },
      components,
      frameworkStatus: caseRow.framework_status,
    },
  });
  return parsedCase.data ?? null;
}

/** A row whose `case_id` is invalid is identified by its row ID, so that it can be deleted. */
export function getCaseId(row: StoredRow): string {
  return typeof row.case_id === 'string' && row.case_id !== '' ? row.case_id : row.id;
}

export function decodeCaseSummary(row: StoredRow): CaseSummary {
  const identity = { id: getCaseId(row), revision: row.id };
  const caseRow = caseRowSchema.safeParse(row).data;
  if (!caseRow) {
    return {
      ...identity,
      isReadable: false,
      name: caseRowSchema.shape.name.catch('').parse(row.name),
      updatedAt: caseRowSchema.shape.updated_at.catch(0).parse(row.updated_at),
    };
  }
  const { kennedy_class: kennedyClass, modifications: modificationCount } = caseRow;
  return {
    ...identity,
    isReadable: true,
    name: caseRow.name,
    updatedAt: caseRow.updated_at,
    arch: caseRow.arch,
    hasKennedyClass: kennedyClass !== 'none',
    kennedyLabel: caseRow.is_edentulous
      ? EDENTULISM_LABEL
      : formatKennedyLabel({ kennedyClass, modificationCount }),
  };
}
