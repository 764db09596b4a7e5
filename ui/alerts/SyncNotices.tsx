import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { useServices } from '../../platform/ServicesContext';
import { selectSyncStatus, syncRetried } from '../../state/alerts/alertsSlice';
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
  const { openSystemSettings } = useServices();
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);

  if (!hasSaveFailed && (syncStatus === 'synced' || syncStatus === 'pending')) {
    return null;
  }
  return (
    <Container>
      {hasSaveFailed && (
        <Notice
          icon={WarningCircleIcon}
          message="Changes aren't saved yet. Free some storage on your phone."
        />
      )}
      {syncStatus === 'blocked' && (
        <ActionNotice
          icon={BellSlashIcon}
          message="Notifications blocked — open system settings"
          actionLabel="Open"
          onPress={openSystemSettings}
        />
      )}
      {syncStatus === 'unreachable' && (
        <Notice icon={CloudSlashIcon} message="Alerts will update when you're back online" />
      )}
      {syncStatus === 'refused' && (
        <ActionNotice
          icon={WarningCircleIcon}
          message="Alerts couldn't be updated"
          actionLabel="Retry"
          onPress={() => dispatch(syncRetried())}
        />
      )}
    </Container>
  );
}
