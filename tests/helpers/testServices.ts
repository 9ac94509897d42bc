import type { Services } from '../../src/services';
import {
  FakeClock,
  FakeFileService,
  FakeHapticsService,
  FakeHtmlPreview,
  FakePdfService,
  FakeSharingService,
} from './fakeServices';
import { createSeededRandom } from './seededRandom';
import { createDatabasePath, openTestDatabase } from './testDatabase';

export interface TestServices extends Services {
  readonly databasePath: string;
  readonly pdf: FakePdfService;
  readonly sharing: FakeSharingService;
  readonly files: FakeFileService;
  readonly haptics: FakeHapticsService;
  readonly clock: FakeClock;
}

interface TestServicesOptions {
  /** Defaults to a new file, as on a fresh install. */
  readonly databasePath?: string;
  readonly seed?: number;
}

export function createTestServices({
  databasePath = createDatabasePath(),
  seed = 1,
}: TestServicesOptions = {}): TestServices {
  return {
    databasePath,
    database: openTestDatabase(databasePath),
    pdf: new FakePdfService(),
    sharing: new FakeSharingService(),
    files: new FakeFileService(),
    haptics: new FakeHapticsService(),
    clock: new FakeClock(),
    random: createSeededRandom(seed),
    HtmlPreview: FakeHtmlPreview,
  };
}
