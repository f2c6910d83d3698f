import { Linking } from 'react-native';

import { links } from './links';

it('hands the address to the system', async () => {
  await links.open('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});

it('reports that no app took an address, without quoting it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:5550100'));

  await expect(links.open('tel:5550100')).rejects.toThrow(/^No app took the address$/);
});
