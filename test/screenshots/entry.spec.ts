import { tour } from './tour';

tour('faces', async ({ t, openDemo, openEntry, tapField, press, tap, shot }) => {
  const labelled = (role) => ({ label: t(`roles.${role}`) });
  await openDemo();

  await openEntry('Everyday card');
  await shot('card');
  await tap('common.show', labelled('pin'));
  await tap('common.show', labelled('cardNumber'));
  await shot('card-revealed');
  await tapField('roles.lostPhone');
  await shot('field-sheet');
  await tap('common.close');
  await tap('entry.menu');
  await shot('menu');
  await tap('common.close');

  await tap('entry.edit');
  await press(t('colors.red'), 'radio');
  await shot('colours');
  await tap('common.save');
  await tap('entry.menu');
  await tap('entry.versions');
  await press(new RegExp(t('editor.color')));
  await shot('earlier-card');
  for (let screens = 3; screens > 0; screens--) await tap('common.back');

  await openEntry('Passport');
  await tap('common.copy', labelled('surname'));
  await shot('passport');

  await tapField('templateLabels.passport.documentNumber');
  await tap('largeType.open');
  await tap('largeType.position', { position: 2 });
  await press(t('handOver.title'), 'switch');
  await shot('handed-over');
});
