import type { DesignEdit, MolarOption } from '../../../domain';

export function createMolarToggleEdit({ position, option, enabled }: MolarOption): DesignEdit {
  return { type: 'setMolarOption', position, option, enabled: !enabled };
}
