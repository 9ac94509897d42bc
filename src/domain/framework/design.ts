import { createDentition, type Dentition } from '../dentition/dentition';
import type { Arch } from '../dentition/teeth';
import type { Component } from './components';

export const FRAMEWORK_STATUSES = ['none', 'generated', 'edited'] as const;
type FrameworkStatus = (typeof FRAMEWORK_STATUSES)[number];

export interface Design {
  readonly dentition: Dentition;
  /** In `sortComponents` order. */
  readonly components: readonly Component[];
  /** A `generated` framework is regenerated after every change to the dentition. */
  readonly frameworkStatus: FrameworkStatus;
}

export interface DentalCase {
  readonly id: string;
  readonly name: string;
  /** Milliseconds since the Unix epoch. */
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly design: Design;
}

export function createBlankDesign(dentition: Dentition): Design {
  return { dentition, components: [], frameworkStatus: 'none' };
}

export function createDesign(arch: Arch): Design {
  return createBlankDesign(createDentition(arch));
}
