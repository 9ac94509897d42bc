import type { ChartProps } from '../../chart';
import {
  createPartialDentition,
  generateFramework,
  updateTeeth,
  type PracticeMode,
} from '../../domain';

const CLASS_III_ARCH = createPartialDentition('maxillary', [1, 13, 14, 16]);

const RPI_POSITION = 13;
const CLASS_I_ARCH = updateTeeth(
  createPartialDentition('mandibular', [1, 2, 3, 14, 15, 16]),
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
  nameClass: { dentition: createPartialDentition('mandibular', [1, 3, 13, 14, 15, 16]) },
};
