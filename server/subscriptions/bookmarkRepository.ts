import type { RainAlertState } from '../../core/alerts/rainAlert';
import type { SubscribedBookmark } from '../../core/alerts/subscription';
import type { Queryable } from '../database/createDatabase';
import type { KeyRange } from './installRepository';

export interface StoredBookmark extends SubscribedBookmark {
  installKey: number;
  alertState: RainAlertState;
}

type BookmarkRow = Omit<StoredBookmark, 'alertState'> & RainAlertState;

const BOOKMARK_COLUMNS = `
  install_key AS "installKey", id, name, lat, lon, rain_state AS "rainState", dry_since_ms AS "drySinceMs",
  last_notified_state AS "lastNotifiedState", last_sent_at_ms AS "lastSentAtMs"`;

function convertBookmarkRow(row: BookmarkRow): StoredBookmark {
  const { installKey, id, name, lat, lon, rainState, drySinceMs, lastNotifiedState, lastSentAtMs } = row;
  return {
    installKey,
    id,
    name,
    lat,
    lon,
    alertState: { rainState, drySinceMs, lastNotifiedState, lastSentAtMs },
  };
}

/** Returns one array for each primary key and alert state column, as parameters for `unnest`. */
function createStateArrays(bookmarks: StoredBookmark[]): unknown[][] {
  return [
    bookmarks.map(({ installKey }) => installKey),
    bookmarks.map(({ id }) => id),
    bookmarks.map(({ alertState }) => alertState.rainState),
    bookmarks.map(({ alertState }) => alertState.drySinceMs),
    bookmarks.map(({ alertState }) => alertState.lastNotifiedState),
    bookmarks.map(({ alertState }) => alertState.lastSentAtMs),
  ];
}

export async function findBookmarks(database: Queryable, range: KeyRange): Promise<StoredBookmark[]> {
  const rows = await database.query<BookmarkRow>(
    `SELECT ${BOOKMARK_COLUMNS} FROM bookmarks WHERE install_key BETWEEN $1 AND $2 ORDER BY install_key, id`,
    [range.firstKey, range.lastKey],
  );
  return rows.map(convertBookmarkRow);
}

export async function upsertBookmarks(transaction: Queryable, bookmarks: StoredBookmark[]): Promise<void> {
  await transaction.query(
    `INSERT INTO bookmarks
       (install_key, id, rain_state, dry_since_ms, last_notified_state, last_sent_at_ms, name, lat, lon)
     SELECT * FROM unnest(
       $1::bigint[], $2::uuid[], $3::rain_state[], $4::bigint[], $5::rain_state[], $6::bigint[],
       $7::text[], $8::float8[], $9::float8[])
     ON CONFLICT (install_key, id) DO UPDATE
     SET rain_state = excluded.rain_state, dry_since_ms = excluded.dry_since_ms,
         last_notified_state = excluded.last_notified_state, last_sent_at_ms = excluded.last_sent_at_ms,
         name = excluded.name, lat = excluded.lat, lon = excluded.lon`,
    [
      ...createStateArrays(bookmarks),
      bookmarks.map(({ name }) => name),
      bookmarks.map(({ lat }) => lat),
      bookmarks.map(({ lon }) => lon),
    ],
  );
}

export async function deleteOtherBookmarks(
  transaction: Queryable,
  installKey: number,
  retainedIds: string[],
): Promise<void> {
  await transaction.query('DELETE FROM bookmarks WHERE install_key = $1 AND id <> ALL ($2::uuid[])', [
    installKey,
    retainedIds,
  ]);
}

/** `range` must contain every bookmark. It lets PostgreSQL replace an index lookup per row with one scan. */
export async function updateRainStates(
  transaction: Queryable,
  bookmarks: StoredBookmark[],
  range: KeyRange,
): Promise<void> {
  if (bookmarks.length === 0) {
    return;
  }
  await transaction.query(
    `UPDATE bookmarks
     SET rain_state = changed.rain_state, dry_since_ms = changed.dry_since_ms,
         last_notified_state = changed.last_notified_state, last_sent_at_ms = changed.last_sent_at_ms
     FROM unnest($1::bigint[], $2::uuid[], $3::rain_state[], $4::bigint[], $5::rain_state[], $6::bigint[])
       AS changed (install_key, id, rain_state, dry_since_ms, last_notified_state, last_sent_at_ms)
     WHERE bookmarks.install_key = changed.install_key AND bookmarks.id = changed.id
       AND bookmarks.install_key BETWEEN $7 AND $8`,
    [...createStateArrays(bookmarks), range.firstKey, range.lastKey],
  );
}
