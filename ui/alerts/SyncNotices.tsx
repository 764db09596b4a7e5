import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useServices } from '../../platform/ServicesContext';
import { selectSyncStatus, syncRetried } from '../../state/alerts/alertsSlice';
import {
  isSyncFailure,
  SAVE_FAILURE_MESSAGE,
  SYNC_FAILURE_MESSAGES,
} from '../../state/alerts/failureMessages';
import { selectHasSaveFailed } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/metrics';
import { ActionNotice, Notice } from '../components/Notice';

const Container = styled.View`
  gap: ${SPACING.sm}px;
  padding: ${SPACING.xs}px ${SPACING.lg}px ${SPACING.sm}px;
`;

/**
 * Says when the user's changes have not reached the server or the phone's storage.
 * It goes above the scroll view of a screen with alert switches, so that it is visible from any of them.
 */
export function SyncNotices(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications, openSystemSettings } = useServices();
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);

  // Alerts restored from a backup have never asked, so the system settings have no switch for them yet.
  async function unblockNotifications(): Promise<void> {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
      dispatch(syncRetried());
    } else {
      openSystemSettings();
    }
  }

  if (!hasSaveFailed && !isSyncFailure(syncStatus)) {
    return null;
  }
  return (
    <Container>
      {hasSaveFailed && <Notice icon={WarningCircleIcon} message={SAVE_FAILURE_MESSAGE} />}
      {syncStatus === 'blocked' && (
        <ActionNotice
          icon={BellSlashIcon}
          message={SYNC_FAILURE_MESSAGES.blocked}
          actionLabel="Open"
          onPress={unblockNotifications}
        />
      )}
      {syncStatus === 'unreachable' && (
        <Notice icon={CloudSlashIcon} message={SYNC_FAILURE_MESSAGES.unreachable} />
      )}
      {syncStatus === 'refused' && (
        <ActionNotice
          icon={WarningCircleIcon}
          message={SYNC_FAILURE_MESSAGES.refused}
          actionLabel="Retry"
          onPress={() => dispatch(syncRetried())}
        />
      )}
    </Container>
  );
}
