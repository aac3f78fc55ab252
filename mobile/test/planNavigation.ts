import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export async function openPlanTab(): Promise<void> {
  fireEvent.press(screen.getByLabelText('Plan'));
  await advanceTime();
  await advanceTime();
}

export function listButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => String(props.accessibilityLabel));
}
