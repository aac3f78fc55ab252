import { Recorder } from '../components/practice/Recorder';
import { useShownSession } from '../hooks/practice/useShownSession';

export function RecordScreen() {
  const session = useShownSession();
  return session && <Recorder session={session} />;
}
