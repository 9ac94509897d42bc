export const DESIGNER_URL = '/case/[id]';

interface Segment {
  readonly startUrl: string;
  /** Matches the pathnames of the area that the segment is meant to exercise. */
  readonly areaPattern: RegExp;
  readonly maxActionCount: number;
}

const SEGMENTS: readonly Segment[] = [
  { startUrl: DESIGNER_URL, areaPattern: /^\/case/, maxActionCount: 90 },
  { startUrl: '/', areaPattern: /^\/$/, maxActionCount: 50 },
  { startUrl: '/practice/approve-or-return', areaPattern: /^\/practice/, maxActionCount: 60 },
  { startUrl: '/practice/design-case', areaPattern: /^\/practice/, maxActionCount: 90 },
  { startUrl: '/settings', areaPattern: /^\/(settings|about)/, maxActionCount: 15 },
  { startUrl: '/guide', areaPattern: /^\/guide/, maxActionCount: 20 },
  { startUrl: '/practice/which-clasp', areaPattern: /^\/practice/, maxActionCount: 50 },
  { startUrl: '/unknown-route', areaPattern: /^\/(case|$)/, maxActionCount: 60 },
  { startUrl: '/practice/name-that-class', areaPattern: /^\/practice/, maxActionCount: 70 },
  { startUrl: '/guide/clasps', areaPattern: /^\/guide/, maxActionCount: 10 },
  { startUrl: '/practice/weak-topics', areaPattern: /^\/practice/, maxActionCount: 40 },
  { startUrl: '/guide/minor-connectors', areaPattern: /^\/guide/, maxActionCount: 15 },
  { startUrl: '/practice', areaPattern: /^\/practice/, maxActionCount: 20 },
];
const MAX_ACTIONS_OUTSIDE_AREA = 10;

/** Divides a walk into segments that each start in another area, so that no area absorbs it. */
export class SegmentSchedule {
  private segmentIndex = SEGMENTS.length - 1;
  private remainingActionCount = 0;
  private outsideActionCount = 0;

  constructor(private readonly totalActionCount: number) {}

  /** Counts one action. Returns a URL to restart on if the segment or its area has been left. */
  advanceSchedule(pathname: string): string | null {
    const isInsideArea = SEGMENTS[this.segmentIndex].areaPattern.test(pathname);
    this.outsideActionCount = isInsideArea ? 0 : this.outsideActionCount + 1;
    this.remainingActionCount -= 1;
    if (this.remainingActionCount <= 0) this.startNextSegment();
    else if (this.outsideActionCount <= MAX_ACTIONS_OUTSIDE_AREA) return null;
    this.outsideActionCount = 0;
    return SEGMENTS[this.segmentIndex].startUrl;
  }

  private startNextSegment(): void {
    this.segmentIndex = (this.segmentIndex + 1) % SEGMENTS.length;
    const { maxActionCount } = SEGMENTS[this.segmentIndex];
    this.remainingActionCount = Math.min(maxActionCount, this.totalActionCount / SEGMENTS.length);
  }
}
