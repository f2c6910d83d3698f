import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

it('passes on the text of a QR code in view', () => {
  const onScan = jest.fn();
  render(<scanner.Viewfinder onScan={onScan} />);
  const [{ onBarcodeScanned }] = CameraView.mock.lastCall;
  onBarcodeScanned({ type: 'qr', data: 'ABCD-EFGH' });
  expect(onScan).toHaveBeenCalledWith('ABCD-EFGH');
});
