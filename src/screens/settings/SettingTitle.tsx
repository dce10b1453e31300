import { PendingMark } from '../../components/PendingMark';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../stores/hooks';
import { selectPendingWrites } from '../../stores/writeQueue/selectors';
import type { QueuedWrite } from '../../stores/writeQueue/write';

type Setting = 'units' | 'language' | 'notifications';

function isWriteToSetting(write: QueuedWrite, setting: Setting): boolean {
  if (setting === 'notifications') return write.operation === 'updateNotificationPrefs';
  return write.operation === 'updateCurrentUser' && setting in write.args.userUpdate;
}

interface SettingTitleProps {
  setting: Setting;
  title: string;
  summary?: string;
}

/** A section title that is marked while a change to its `setting` is unsent. */
export function SettingTitle({ setting, title, summary }: SettingTitleProps) {
  const isPending = useAppSelector((state) =>
    selectPendingWrites(state).some((write) => isWriteToSetting(write, setting)),
  );
  return (
    <SectionTitle
      title={title}
      accessory={
        <>
          {isPending && <PendingMark />}
          {summary ? (
            <Text variant="secondary" color="textSecondary">
              {summary}
            </Text>
          ) : null}
        </>
      }
    />
  );
}
