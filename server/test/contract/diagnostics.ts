import { MAX_STACK_FRAMES } from '../../../src/diagnostics/report';
import { appOn } from '../apps';
import { apiOf, sendReport } from '../client';
import { crashReport, usageReport } from '../samples';

const [frame] = crashReport.event.frames;
const crashWith = (changes) => ({ ...crashReport, event: { ...crashReport.event, ...changes } });

export function describeDiagnostics(store) {
  const api = apiOf(appOn(store));

  describe('POST /diagnostics', () => {
    it.each([
      ['a usage event', usageReport],
      ['a crash', crashReport],
    ])('takes %s', async (_, report) => {
      expect((await sendReport(api, report)).status).toBe(204);
    });

    it.each([
      ['an identifier', { ...usageReport, deviceId: 'abc' }],
      ['an unknown event', { ...usageReport, event: { name: 'search' } }],
      ['an event with a title', { ...usageReport, event: { name: 'save', title: 'Visa' } }],
      ['text as the version', { ...usageReport, appVersion: 'my PIN is 4821' }],
      ["a crash's message", crashWith({ message: 'Bad PIN 4821' })],
      ['text as the class', crashWith({ errorClass: 'Error: bad PIN' })],
      ['a path as a function', crashWith({ frames: [{ ...frame, functionName: '/Users/ana' }] })],
      ['too many frames', crashWith({ frames: Array(MAX_STACK_FRAMES + 1).fill(frame) })],
    ])('refuses %s', async (_, report) => {
      expect((await sendReport(api, report)).status).toBe(400);
    });
  });
}
