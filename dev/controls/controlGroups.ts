import { testCrash } from './testCrash';
import type { Runtime } from '../../src/services/system';
import { DEMO_PASSWORD } from '../demoEntries';
import type { FakeBilling } from '../fakeBilling';
import type { DevSetup, SystemStandIns } from '../setup';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

export interface Control {
  label: string;
  /** Only for one of several choices. */
  isChosen?: boolean;
  run(): void;
}

export interface ControlGroup {
  title: string;
  note?: string;
  controls: Control[];
}

export function controlGroups(
  { billing, services, system }: DevSetup,
  loadDemo: () => void,
): ControlGroup[] {
  return [
    {
      title: 'App',
      note: `The demo vault replaces this one. Its password is:\n${DEMO_PASSWORD}`,
      controls: [
        { label: 'Load the demo vault', run: loadDemo },
        { label: 'Test crash', run: testCrash },
      ],
    },
    ...(system
      ? [biometricsGroup(system), timeGroup(system), folderGroup(system, services.runtime)]
      : []),
    storeGroup(billing),
  ];
}

function choice<Outcome>(
  label: string,
  standIn: { outcome: Outcome },
  outcome: NoInfer<Outcome>,
): Control {
  return {
    label,
    isChosen: standIn.outcome === outcome,
    run() {
      standIn.outcome = outcome;
    },
  };
}

function biometricsGroup({ biometrics }: SystemStandIns): ControlGroup {
  return {
    title: 'Biometrics',
    controls: [
      choice('Prompt succeeds', biometrics, 'success'),
      choice('Prompt is cancelled', biometrics, 'cancel'),
      choice('Sensor is locked out', biometrics, 'lockout'),
      { label: 'Change the enrolment', run: biometrics.changeEnrolment },
    ],
  };
}

function timeGroup({ clock, lifecycle }: SystemStandIns): ControlGroup {
  function comeBackAfter(milliseconds: number): void {
    lifecycle.leave();
    clock.advance(milliseconds);
    lifecycle.comeBack();
  }

  return {
    title: 'Background and time',
    controls: [
      { label: 'Go to the background', run: lifecycle.leave },
      { label: 'Come back now', run: () => comeBackAfter(0) },
      { label: 'Come back after 2 minutes', run: () => comeBackAfter(2 * MINUTE) },
      { label: 'Come back after 10 minutes', run: () => comeBackAfter(10 * MINUTE) },
      { label: 'Skip ahead 31 days', run: () => comeBackAfter(31 * DAY) },
    ],
  };
}

function folderGroup({ folders }: SystemStandIns, runtime: Runtime): ControlGroup {
  return {
    title: 'Backup folder',
    note: 'Losing the phone erases everything but this folder.',
    controls: [
      choice('Folder works', folders, 'works'),
      choice('Folder is gone', folders, 'gone'),
      choice('Folder is full', folders, 'full'),
      choice('Folder refuses', folders, 'refused'),
      { label: 'Lose the phone', run: () => void folders.losePhone().then(runtime.restart) },
    ],
  };
}

function storeGroup(billing: FakeBilling): ControlGroup {
  return {
    title: 'Store',
    controls: [
      choice('Store succeeds', billing, 'succeed'),
      choice('Purchase is cancelled', billing, 'cancel'),
      choice('Store fails', billing, 'fail'),
      choice('Store never answers', billing, 'neverAnswer'),
      { label: 'Lapse the plan', run: billing.lapse },
    ],
  };
}
