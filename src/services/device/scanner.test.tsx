import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { scanner } from './scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

it.each([true, false])('reports the camera permission as %s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await scanner.requestPermission()).toBe(granted);
});

it('passes on the text of a QR code in view', () => {
  const onScan = jest.fn();
  render(<scanner.Viewfinder onScan={onScan} />);
  const [{ onBarcodeScanned }] = CameraView.mock.lastCall;
  onBarcodeScanned({ type: 'qr', data: 'ABCD-EFGH' });
  expect(onScan).toHaveBeenCalledWith('ABCD-EFGH');
});
