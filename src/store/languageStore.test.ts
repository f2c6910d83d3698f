import { createPhone } from '../../test/phone';
import { launchStores, restart } from '../../test/stores';

const launchIn = (...languages) => launchStores(createPhone({ languages }));

it("starts in the device's language", async () => {
  expect((await launchIn('de-AT')).i18n.resolvedLanguage).toBe('de');
});

it("keeps the user's choice over the device's language", async () => {
  const app = await launchIn('de-AT');

  await app.language.choose('pl');

  expect((await restart(app)).i18n.resolvedLanguage).toBe('pl');
});

it('follows a change of region while it runs', async () => {
  const languages = ['en-US'];
  const app = await launchStores(createPhone({ languages }));

  languages[0] = 'en-GB';
  await app.language.followDevice();

  expect(app.i18n.language).toBe('en-GB');
});

it('is laid out right to left after the restart that Arabic asks for', async () => {
  const { phone } = await restart(await launchIn('ar-EG'));

  expect(phone.runtime.restarts).toBe(1);
  expect(phone.services.locale.direction()).toBe('rtl');
});

it('does not restart again when the direction did not take', async () => {
  const { phone } = await launchIn('ar-EG');
  phone.services.locale.setDirection('ltr');

  await restart({ phone });

  expect(phone.runtime.restarts).toBe(1);
});

it('does not restart when it cannot note the attempt', async () => {
  const phone = createPhone({ languages: ['ar-EG'] });
  phone.faults.fillDisk();

  await launchStores(phone);

  expect(phone.runtime.restarts).toBe(0);
});

it("follows a change of the device's language on return", async () => {
  const languages = ['de-AT'];
  const app = await launchStores(createPhone({ languages }));
  app.phone.lifecycle.leave();

  languages[0] = 'pl-PL';
  app.phone.lifecycle.comeBack();

  expect(app.i18n.resolvedLanguage).toBe('pl');
});
