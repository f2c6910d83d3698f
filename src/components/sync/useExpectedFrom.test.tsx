import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useExpectedFrom } from './useExpectedFrom';
import { PASSWORD } from '../../../test/stores';
import { except, pairWithPhoto, passport } from '../../../test/sync/files';
import { turnOffSync } from '../../actions/sync';
import { unlockWithPassword } from '../../actions/unlock';
import { AppProvider, useApp } from '../../contexts/AppContext';

beforeEach(() => jest.useRealTimers());

it.each([
  ['server', 'its download has broken off', async () => {}],
  [null, 'sync is off', turnOffSync],
  [null, 'its entry is deleted', ({ vault }) => vault.remove(passport.id)],
])('gives %s for a missing file when %s', async (source, _, action) => {
  const { tablet, file } = await pairWithPhoto();
  tablet.line.carry = except(/\/files\//);
  tablet.phone.kill();
  const { result } = renderHook(() => ({ app: useApp(), source: useExpectedFrom(file) }), {
    wrapper: (props) => <AppProvider services={tablet.phone.services} {...props} />,
  });
  const { app } = result.current;
  await waitFor(() => expect(app.session.getState().phase).toBe('locked'));
  await act(() => unlockWithPassword(app, PASSWORD).then(app.sync.whenIdle));

  await act(() => action(app).then(app.sync.whenIdle));

  expect(result.current.source).toBe(source);
});
