import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { arrangeRecordingState } from '../../../test/practiceSteps';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { buildErrorReply } from '../../../test/stubServer';
import type { TestDevice } from '../../../test/testDevice';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

async function expireToken(device: TestDevice): Promise<void> {
  device.server.handle('GET /changes', () => buildErrorReply(401, 'unauthorized'));
  act(() => device.setOnline(false));
  act(() => device.setOnline(true));
  await advanceTime();
}

test('announces a warning that appears on the top screen', async () => {
  await expireToken(await renderApp());

  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^Sign in again/));
});

test('announces no warning of Today during a recording', async () => {
  const device = await renderApp({ arrange: arrangeRecordingState });
  await pressButton('Explain it now');
  await pressButton('Record');

  await expireToken(device);

  expect(announce).not.toHaveBeenCalled();
});
