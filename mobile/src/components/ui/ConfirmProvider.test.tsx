import { act, renderHook } from '@testing-library/react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { ConfirmProvider } from './ConfirmProvider';

const OPTIONS = { title: 'Title', message: 'Message', confirmLabel: 'Confirm' };

test('cancels an open request when another replaces it', async () => {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  const onSettled = jest.fn();

  await act(async () => void result.current(OPTIONS).then(onSettled));
  await act(async () => void result.current(OPTIONS));

  expect(onSettled).toHaveBeenCalledWith(false);
});
