import type { ChartProps } from '../../chart';
import {
  createDentition,
  generateFramework,
  updateTeeth,
  type Arch,
  type Dentition,
  type PracticeMode,
} from '../../domain';

export function createPartialArch(arch: Arch, missingPositions: readonly number[]): Dentition {
  return updateTeeth(createDentition(arch), missingPositions, { missing: true });
}

const CLASS_III_ARCH = createPartialArch('maxillary', [1, 13, 14, 16]);

const RPI_POSITION = 13;
const CLASS_I_ARCH = updateTeeth(
  createPartialArch('mandibular', [1, 2, 3, 14, 15, 16]),
  [RPI_POSITION],
  { undercutLocation: 'MB', undercutDepth: 0.25 },
);

export const EXERCISE_ILLUSTRATIONS: Record<PracticeMode, Omit<ChartProps, 'label'>> = {
  approveReturn: { dentition: CLASS_III_ARCH, components: generateFramework(CLASS_III_ARCH) },
  whichClasp: {
    dentition: CLASS_I_ARCH,
    components: generateFramework(CLASS_I_ARCH),
    closeUpPositions: [RPI_POSITION],
    showUndercuts: true,
  },
  nameClass: { dentition: createPartialArch('mandibular', [1, 3, 13, 14, 15, 16]) },
};
