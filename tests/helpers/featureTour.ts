import { CLASP_TABLE } from '../../src/domain';

// This module loads in Jest and in Playwright.

/** The input and the assertions that the tour needs from a test harness. */
export interface TourDriver {
  /** Presses the first control that matches, once it accepts input. */
  pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp): Promise<void>;
  typeText(fieldLabel: string, text: string): Promise<void>;
  tapTooth(fdiNumber: number): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  restartApp(): Promise<void>;
  expectText(text: string | RegExp): Promise<void>;
}

const ROUND_ITEM_COUNT = 10;
const TIMED_ROUND_DURATION_MS = 60_000;
const CLASP_OPTION_PATTERN = new RegExp(
  `^(${Object.values(CLASP_TABLE)
    .map(({ label }) => label)
    .join('|')})$`,
);

async function pressButtons(driver: TourDriver, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await driver.pressControl('button', name);
}

async function createCase(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'I understand', 'New case');
  await driver.typeText('Case name', 'Seminar');
  await driver.pressControl('radio', 'Mandibular');
  await pressButtons(driver, 'Create case');
  for (const fdiNumber of [36, 37, 46, 47]) await driver.tapTooth(fdiNumber);
  await driver.expectText('Class I, 0 modifications');
  await pressButtons(driver, 'Why?', 'Close');
}

async function designFramework(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'Auto framework', 'Survey undercuts');
  await driver.pressControl('radio', 'Mesiobuccal');
  await pressButtons(driver, 'Close');
  await driver.pressControl('radio', 'Clasp');
  await pressButtons(driver, 'Case options', 'Components', /^Indirect retainer/, 'Delete');
  await pressButtons(driver, 'Undo', 'Redo', 'Auto framework', 'Keep my edits', /^Check/);
  await driver.expectText('No indirect retainer');
  await pressButtons(driver, /^No indirect retainer/, /^Learn more/, 'Back', 'Close');
}

async function exportCase(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'Export', 'Share', 'Save to files');
  await driver.expectText(/^Saved .*Seminar/);
  await pressButtons(driver, 'Back', 'Back');
}

async function manageCases(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'Options for Seminar', 'Duplicate');
  await pressButtons(driver, 'Options for Seminar copy', 'Rename');
  await driver.typeText('Case name', 'Exam');
  await pressButtons(driver, 'Save name', 'Options for Seminar', 'Delete', 'Delete case');
  await driver.expectText('Case deleted.');
  await driver.restartApp();
  await driver.typeText('Search cases', 'exam');
  await driver.expectText('Class I, 0 modifications');
}

async function playRound(driver: TourDriver, answerName: string | RegExp): Promise<void> {
  for (let itemIndex = 0; itemIndex < ROUND_ITEM_COUNT; itemIndex++) {
    await pressButtons(driver, answerName, /^(Next|See results)$/);
  }
  await pressButtons(driver, 'Done');
}

async function playExercises(driver: TourDriver): Promise<void> {
  await driver.pressControl('tab', 'Practice');
  await pressButtons(driver, /^Which Clasp/);
  await playRound(driver, CLASP_OPTION_PATTERN);
  await pressButtons(driver, /^Approve or Return/, 'Return', 'Next', 'Leave round', 'Leave');
  await pressButtons(driver, /^Name That Class/, 'Start');
  await driver.pressControl('radio', 'Class III');
  await pressButtons(driver, 'Submit');
  await driver.advanceTime(TIMED_ROUND_DURATION_MS);
  await pressButtons(driver, 'Done', 'Weak topics', 'Practise weak topics', 'Leave round', 'Leave');
  await pressButtons(driver, 'Back');
}

async function attemptDesignCase(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'Design a Case', 'Start');
  await driver.pressControl('radio', 'Class IV');
  await pressButtons(driver, 'Continue to design', /^Case notes/, 'Close');
  await driver.pressControl('radio', 'Major connector');
  await driver.pressControl('radio', /^(Lingual bar|Palatal strap)$/);
  await pressButtons(driver, 'Submit design', 'Submit', /^Space without meshwork/, 'Close');
  await pressButtons(driver, 'Model answer', 'Back', 'Save as a case');
  await driver.expectText('Saved as a case');
  await pressButtons(driver, 'Try again', 'Close', 'Close');
}

async function readGuide(driver: TourDriver): Promise<void> {
  await pressButtons(driver, 'Guide', 'Fulcrum line');
  await driver.pressControl('radio', 'Soft pull');
  await driver.expectText('The saddle lifts');
  await pressButtons(driver, 'Back', 'Undercut', 'Back', 'Back');
}

async function changeSettings(driver: TourDriver): Promise<void> {
  await driver.pressControl('tab', 'Settings');
  await driver.pressControl('radio', 'Palmer');
  await pressButtons(driver, 'About and disclaimer', 'Back');
  await pressButtons(driver, 'Reset practice scores', 'Reset scores');
  await pressButtons(driver, 'Delete all cases', 'Delete all');
  await driver.pressControl('tab', 'Cases');
  await driver.expectText('No cases yet');
}

/** Uses every feature once, starting from a fresh install. */
export async function runFeatureTour(driver: TourDriver): Promise<void> {
  await createCase(driver);
  await designFramework(driver);
  await exportCase(driver);
  await manageCases(driver);
  await playExercises(driver);
  await attemptDesignCase(driver);
  await readGuide(driver);
  await changeSettings(driver);
}
