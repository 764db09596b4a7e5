import { type HotspotAlertState, INITIAL_HOTSPOT_ALERT_STATE } from '../../core/alerts/hotspotAlert';
import { INITIAL_PSI_ALERT_STATE, type PsiAlertState } from '../../core/alerts/psiAlert';
import type { Subscription } from '../../core/alerts/subscription';
import type { Queryable } from '../database/createDatabase';

export interface StoredInstall extends Omit<Subscription, 'bookmarks'> {
  key: number;
  psiState: PsiAlertState;
  hotspotState: HotspotAlertState;
}

/** Install keys from `firstKey` to `lastKey`, inclusive. */
export interface KeyRange {
  firstKey: number;
  lastKey: number;
}

export const INSTALL_COLUMNS = `
  key, id AS "installId", push_token AS "pushToken", platform, psi_alert AS "psiAlert",
  hotspot_alert AS "hotspotAlert", quiet_hours AS quiet, psi_state AS "psiState",
  hotspot_state AS "hotspotState"`;

/** Locks the row and keeps its alert states. Resolves to undefined when the install has another secret. */
export async function upsertInstall(
  transaction: Queryable,
  { installId, pushToken, platform, psiAlert, hotspotAlert, quiet }: Subscription,
  secretHash: Buffer,
): Promise<StoredInstall | undefined> {
  const [install] = await transaction.query<StoredInstall>(
    `INSERT INTO installs
       (id, secret_hash, push_token, platform, psi_alert, hotspot_alert, quiet_hours, psi_state, hotspot_state)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET push_token = $3, platform = $4, psi_alert = $5, hotspot_alert = $6, quiet_hours = $7
     WHERE installs.secret_hash = $2
     RETURNING ${INSTALL_COLUMNS}`,
    [
      installId,
      secretHash,
      pushToken,
      platform,
      psiAlert,
      hotspotAlert,
      quiet,
      INITIAL_PSI_ALERT_STATE,
      INITIAL_HOTSPOT_ALERT_STATE,
    ],
  );
  return install;
}

export async function findInstallCredentials(
  database: Queryable,
  installId: string,
): Promise<{ key: number; secretHash: Buffer } | undefined> {
  const [credentials] = await database.query<{ key: number; secretHash: Buffer }>(
    'SELECT key, secret_hash AS "secretHash" FROM installs WHERE id = $1',
    [installId],
  );
  return credentials;
}

/** Splits all installs into ascending ranges of at most `batchSize` installs. */
export function listKeyRanges(database: Queryable, batchSize: number): Promise<KeyRange[]> {
  return database.query<KeyRange>(
    `SELECT min(key) AS "firstKey", max(key) AS "lastKey"
     FROM (SELECT key, (row_number() OVER (ORDER BY key) - 1) / $1 AS batch_index FROM installs) AS keys
     GROUP BY batch_index ORDER BY batch_index`,
    [batchSize],
  );
}

/** The lock on an install also guards its bookmarks. */
export function lockInstalls(transaction: Queryable, range: KeyRange): Promise<StoredInstall[]> {
  return transaction.query<StoredInstall>(
    `SELECT ${INSTALL_COLUMNS} FROM installs WHERE key BETWEEN $1 AND $2 ORDER BY key FOR UPDATE`,
    [range.firstKey, range.lastKey],
  );
}

export async function updateHazeStates(transaction: Queryable, installs: StoredInstall[]): Promise<void> {
  if (installs.length === 0) {
    return;
  }
  await transaction.query(
    `UPDATE installs SET psi_state = changed.psi_state, hotspot_state = changed.hotspot_state
     FROM unnest($1::bigint[], $2::jsonb[], $3::jsonb[]) AS changed (key, psi_state, hotspot_state)
     WHERE installs.key = changed.key`,
    [
      installs.map(({ key }) => key),
      installs.map(({ psiState }) => psiState),
      installs.map(({ hotspotState }) => hotspotState),
    ],
  );
}

export async function deleteInstall(database: Queryable, key: number): Promise<void> {
  await database.query('DELETE FROM installs WHERE key = $1', [key]);
}

/** Keeps an install that has registered another push token since it was read. */
export async function deleteUnregisteredInstalls(
  database: Queryable,
  installs: StoredInstall[],
): Promise<void> {
  if (installs.length === 0) {
    return;
  }
  await database.query(
    'DELETE FROM installs WHERE (key, push_token) IN (SELECT * FROM unnest($1::bigint[], $2::text[]))',
    [installs.map(({ key }) => key), installs.map(({ pushToken }) => pushToken)],
  );
}
