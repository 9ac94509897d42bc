import { advanceTime, changeAppState, fillDisk, freeDisk, type RenderedApp } from '../helpers';
import { AUTOSAVE_DELAY_MS } from '../helpers/designer';
import { CaseModel } from './CaseModel';

/** A crash gives the app no event. A termination follows a move to the background. */
export type ExitType = 'crash' | 'termination';

/** The running app, and the model that outlives its restarts. */
export class WalkSession {
  readonly model = new CaseModel();
  /** After a failed save, an edit is in memory only and does not survive a crash. */
  private hasDiskBeenFull = false;

  constructor(
    public app: RenderedApp,
    readonly random: () => number,
  ) {}

  /** The order of the case list depends on the wall clock, so a seed must determine it too. */
  setWallTime(wallTimeMs: number): void {
    const { clock } = this.app.services;
    clock.shiftWallTime(wallTimeMs - clock.getWallTimeMs());
  }

  fillDisk(): Promise<void> {
    this.hasDiskBeenFull = true;
    return fillDisk(this.app.services.database);
  }

  freeDisk(): Promise<void> {
    return freeDisk(this.app.services.database);
  }

  async restartApp(exitType: ExitType, url: string): Promise<void> {
    if (exitType === 'crash' && !this.hasDiskBeenFull) {
      await advanceTime(AUTOSAVE_DELAY_MS);
    } else {
      await this.freeDisk();
      await changeAppState('background');
    }
    const wallTimeMs = this.app.services.clock.getWallTimeMs();
    this.app = await this.app.restartApp(url, Math.floor(this.random() * 2 ** 31));
    this.setWallTime(wallTimeMs);
    await changeAppState('active');
    this.hasDiskBeenFull = false;
    this.model.expectUnchangedDesign();
    await this.model.assertStoredDesigns(this.app.services.database);
  }

  async assertCasesIntact(): Promise<void> {
    await this.model.assertStoredNames(this.app.services.database);
    this.model.observeDesigner(this.app.getPathname());
  }
}
