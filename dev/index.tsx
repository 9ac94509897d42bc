import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { systemClock, type Services } from '../src/services';
import { createDatabase } from '../src/storage';
import { FaultInjectingAdapter } from './databaseAdapters';
import { downloadFileService, downloadSharingService, htmlPdfService } from './exportServices';
import { IframePreview } from './IframePreview';
import { storeInitialData } from './initialData';
import { getFault, type Scenario } from './scenario';
import { createSeededRandom } from './seededRandom';

async function startPreview({ seed, faults, ...initialData }: Scenario): Promise<void> {
  const services: Services = {
    database: createDatabase(new FaultInjectingAdapter()),
    pdf: htmlPdfService,
    sharing: downloadSharingService,
    files: downloadFileService,
    haptics: { playFeedback: () => {} },
    // The root layout reads `clock` while it renders.
    get clock() {
      if (getFault('renderRoot') === 'error') throw new Error('Injected renderRoot fault');
      return systemClock;
    },
    random: seed === undefined ? Math.random : createSeededRandom(seed),
    HtmlPreview: IframePreview,
  };
  const caseIds = await storeInitialData(services.database, initialData);
  window.previewState = { caseIds, faults };
  registerRootComponent(() => <App services={services} />);
}

void startPreview(window.previewScenario ?? {});
