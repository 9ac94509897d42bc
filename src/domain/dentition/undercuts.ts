import type { ToothHalf } from './teeth';

export const UNDERCUT_ZONES = ['MB', 'DB', 'ML', 'DL'] as const;
export type UndercutZone = (typeof UNDERCUT_ZONES)[number];

export const UNDERCUT_LOCATIONS = [...UNDERCUT_ZONES, 'none'] as const;
export type UndercutLocation = (typeof UNDERCUT_LOCATIONS)[number];

/** Depths in millimetres that a surveyor's gauges measure. */
export const GAUGE_DEPTHS = [0.25, 0.5, 0.75] as const;
export type GaugeDepth = (typeof GAUGE_DEPTHS)[number];

/** Depth 0 pairs with location `none`. */
export const UNDERCUT_DEPTHS = [0, ...GAUGE_DEPTHS] as const;
export type UndercutDepth = (typeof UNDERCUT_DEPTHS)[number];

export type ToothFace = 'buccal' | 'lingual';

export const UNDERCUT_LABELS: Record<UndercutLocation, string> = {
  MB: 'Mesiobuccal',
  DB: 'Distobuccal',
  ML: 'Mesiolingual',
  DL: 'Distolingual',
  none: 'None',
};

export function getUndercutHalf(zone: UndercutZone): ToothHalf {
  return zone === 'MB' || zone === 'ML' ? 'mesial' : 'distal';
}

export function getUndercutFace(zone: UndercutZone): ToothFace {
  return zone === 'MB' || zone === 'DB' ? 'buccal' : 'lingual';
}

/** Example: "0.50 mm". */
export function formatUndercutDepth(depth: UndercutDepth): string {
  return `${depth.toFixed(2)} mm`;
}
