import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { systemClock, type Services } from '../services';
import { createDatabase, migrations, schema } from '../storage';
import { fileService } from './fileService';
import { hapticsService } from './hapticsService';
import { createPdfService } from './pdfService';
import { createSharingService } from './sharingService';
import { WebViewPreview } from './WebViewPreview';

/** The name of the SQLite file. Changing it would hide every stored case. */
const DATABASE_NAME = 'dental-design-learning';

export function createDeviceServices(): Services {
  // The JSI mode needs a config plugin, whereas autolinking finds the asynchronous native module.
  const adapter = new SQLiteAdapter({ dbName: DATABASE_NAME, schema, migrations, jsi: false });
  return {
    database: createDatabase(adapter),
    pdf: createPdfService(),
    sharing: createSharingService(),
    files: fileService,
    haptics: hapticsService,
    clock: systemClock,
    random: Math.random,
    HtmlPreview: WebViewPreview,
  };
}
