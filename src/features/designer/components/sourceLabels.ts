import type { ComponentSource } from '../../../domain';

export const SOURCE_LABELS: Record<ComponentSource, string> = {
  auto: 'Generated',
  manual: 'Placed by hand',
};
