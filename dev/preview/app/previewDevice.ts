import { createFakeApi } from '../../fakeApi/createFakeApi';
import { bindToConnectivity } from '../../fakes/apiTransport';
import { createFakeConnectivity } from '../../fakes/connectivity';
import { createFakeServices } from '../../fakes/createFakeServices';
import type { FaultControls } from '../../fakes/faults';
import { createFakeFileExporter, type ExportedFile } from '../../fakes/fileExporter';
import { createFakeFileStore } from '../../fakes/fileStore';
import type { PermissionStatus } from '../../fakes/microphonePermission';
import type { TakeAudio } from '../../fakes/takePlayer';
import type { RecordsSeed } from '../../sampleData/seedRecords';
import type { Faults, PreviewOptions } from '../options';
import { openBrowserStorage } from './browserStorage';
import { createBrowserTransport } from './browserTransport';
import { PreviewPcmSource } from './PreviewPcmSource';
import { createPreviewPermission } from './previewPermission';

/** The state in which a test launches the app. */
export interface TestSetup extends RecordsSeed {
  permission?: PermissionStatus;
  /** Stops the app's clock at this ISO time. */
  now?: string;
}

export type PreviewDevice = Awaited<ReturnType<typeof createPreviewDevice>>;

declare global {
  interface Window {
    /** Set once the app is rendered. The panel and the tests control the fakes through it. */
    ambitusDevice?: PreviewDevice;
    ambitusTestSetup?: TestSetup;
  }
}

function downloadFile({ name, mimeType, bytes }: ExportedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function setFailing<Method extends string>(
  fake: FaultControls<Method>,
  methods: Method[],
  isFailing = false,
): void {
  fake.clearFaults();
  if (isFailing) {
    methods.forEach(method => fake.failAlways(method));
  }
}

export async function createPreviewDevice(launchOptions: PreviewOptions, testSetup?: TestSetup) {
  const storage = openBrowserStorage();
  const pcmSource = new PreviewPcmSource();
  const files = createFakeFileStore();
  const connectivity = createFakeConnectivity();
  const fakeApi = createFakeApi();
  const transport = launchOptions.api === 'fake' ? fakeApi.transport : createBrowserTransport();
  const services = createFakeServices({
    pcmSource,
    microphonePermission: createPreviewPermission(() => pcmSource.audioSource === 'microphone'),
    files,
    fileExporter: createFakeFileExporter(files, downloadFile),
    keyValueStore: storage.keyValueStore,
    tokenStore: storage.tokenStore,
    connectivity,
    apiTransport: bindToConnectivity(transport, connectivity),
  });
  let wasPermissionDenied = false;

  /** Replaces all faults. */
  function setFaults(faults: Faults): void {
    pcmSource.isBroken = Boolean(faults.microphoneFailure);
    pcmSource.isNoisy = Boolean(faults.noisyRoom);
    connectivity.setConnected(!faults.offline);
    setFailing(services.keyValueStore, ['writeMany', 'removeMany'], faults.storageFailure);
    setFailing(files, ['write', 'append', 'overwrite', 'appendRange'], faults.fileFailure);
    setFailing(services.fileExporter, ['share', 'save'], faults.exportFailure);
    if (Boolean(faults.permissionDenied) !== wasPermissionDenied) {
      wasPermissionDenied = !wasPermissionDenied;
      // A permission changes in the system's settings, from which the user returns to the app.
      services.microphonePermission.status = wasPermissionDenied ? 'denied' : 'granted';
      services.lifecycle.setState('active');
    }
  }

  /** `recordedSteps` is the audio of the `file` source. Without it the singer sings. */
  function applyOptions(options: PreviewOptions, recordedSteps?: TakeAudio['steps']): void {
    pcmSource.audioSource = options.audioSource;
    pcmSource.audio = {
      singer: options.singer,
      steps: options.audioSource === 'file' ? recordedSteps : undefined,
    };
    setFaults(options.faults);
  }

  if (testSetup && storage.isFirstLaunch) {
    await storage.addRecords(testSetup);
  }
  if (testSetup?.now) {
    services.clock.setTime(Date.parse(testSetup.now));
  }
  services.microphonePermission.status =
    testSetup?.permission ?? (storage.isFirstLaunch ? 'undetermined' : 'granted');
  applyOptions(launchOptions);

  return { services, pcmSource, storage, fakeApi, setFaults, applyOptions };
}
