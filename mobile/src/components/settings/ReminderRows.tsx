import { useState } from 'react';
import { View } from 'react-native';
import { formatTimeOfDay } from '../../domain/reminders/timeOfDay';
import { useReminderSetting } from '../../hooks/reminders/useReminderSetting';
import { useServices } from '../../hooks/useApp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../locales/i18n';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { RowIcon } from '../ui/RowIcon';
import { RowNotice } from '../ui/RowNotice';
import { SheetButton } from '../ui/SheetButton';
import { SwitchRow } from './SwitchRow';

function ReminderTimeRow({ time, onSave }: { time: string; onSave: (time: string) => void }) {
  const { TimePicker } = useServices();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  const timeText = formatTimeOfDay(time);
  const title = t('reminders.time.label');
  return (
    <>
      <ListRow
        title={title}
        label={`${title}, ${timeText}`}
        subtitle={isLargeText ? timeText : undefined}
        leading={<RowIcon icon="time-outline" />}
        trailing={
          isLargeText ? undefined : (
            <View>
              <Badge label={timeText} />
            </View>
          )
        }
        onPress={() => setDraftTime(time)}
      />
      {draftTime !== null && (
        <BottomSheet isVisible title={title} onClose={() => setDraftTime(null)}>
          <TimePicker time={draftTime} onChange={setDraftTime} />
          <SheetButton
            label={t('common.save')}
            onPress={() => {
              onSave(draftTime);
              setDraftTime(null);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

export function ReminderRows() {
  const { openSystemSettings } = useServices();
  const reminder = useReminderSetting();
  return (
    <>
      <SwitchRow
        title={t('settings.practice.reminder')}
        subtitle={t(`settings.practice.${reminder.isOn ? 'reminderOn' : 'reminderOff'}`)}
        leading={<RowIcon icon="notifications-outline" />}
        isOn={reminder.isOn}
        onChange={reminder.setIsOn}
      />
      {reminder.error ? <RowNotice tone="danger" message={reminder.error} /> : null}
      {reminder.isBlocked && (
        <RowNotice
          icon="notifications-off-outline"
          message={t('settings.practice.blocked')}
          actions={[{ label: t('common.openSettings'), onPress: () => void openSystemSettings() }]}
        />
      )}
      {reminder.isOn && (
        <>
          <Divider />
          <ReminderTimeRow time={reminder.time} onSave={reminder.setTime} />
        </>
      )}
    </>
  );
}
