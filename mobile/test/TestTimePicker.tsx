import { TextInput } from 'react-native';
import type { TimePickerProps } from '../src/services/types';

export function TestTimePicker({ time, onChange }: TimePickerProps) {
  return <TextInput aria-label="Time" value={time} onChangeText={onChange} />;
}
