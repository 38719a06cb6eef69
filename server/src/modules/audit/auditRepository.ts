import type { CalendarDate } from '../../calendar/calendarDates.js';
import { queryRows, type Database } from '../../database/queries.js';
import type { Schemas } from '../../http/apiTypes.js';

export type AuditEvent = Schemas['AuditEvent'];

interface AuditEventRow extends Omit<AuditEvent, 'occurredAt'> {
  occurredAt: Date;
}

interface AuditFilter {
  userId: string | null;
  staffName?: string;
  action?: string;
  from?: CalendarDate;
  to?: CalendarDate;
  /** The `occurredAt` and `id` of the previous page's last event, or two nulls. */
  cursorKeys: (string | null)[];
  rowCount: number;
}

const SELECT_EVENT_SQL = `
  SELECT id, occurred_at AS "occurredAt", action, actor_type AS "actorType", staff_name AS "staffName",
    (SELECT client_number FROM users WHERE users.id = audit_events.user_id) AS "clientNumber", details
  FROM audit_events`;

function convertToAuditEvent(row: AuditEventRow): AuditEvent {
  return { ...row, occurredAt: row.occurredAt.toISOString() };
}

export async function listAuditEvents(database: Database, filter: AuditFilter): Promise<AuditEvent[]> {
  const { userId, staffName, action, from, to, cursorKeys, rowCount } = filter;
  // An unnamed statement is planned for its values, so it uses the index that suits the given filters.
  const { rows } = await database.query<AuditEventRow>(
    `${SELECT_EVENT_SQL}
     WHERE ($1::uuid IS NULL OR user_id = $1)
       AND ($2::text IS NULL OR lower(staff_name) = lower($2))
       AND ($3::text IS NULL OR action = $3 OR starts_with(action, $3 || '.'))
       AND ($4::date IS NULL OR occurred_at >= $4::timestamp AT TIME ZONE 'Europe/London')
       AND ($5::date IS NULL OR occurred_at < ($5 + 1)::timestamp AT TIME ZONE 'Europe/London')
       AND ($6::timestamptz IS NULL OR (occurred_at, id) < ($6, $7::bigint))
     ORDER BY occurred_at DESC, id DESC
     LIMIT $8`,
    [userId, staffName, action, from, to, ...cursorKeys, rowCount],
  );
  return rows.map(convertToAuditEvent);
}

export async function listLatestUserEvents(
  database: Database,
  userId: string,
  actions: string[],
  rowCount: number,
): Promise<AuditEvent[]> {
  const rows = await queryRows<AuditEventRow>(
    database,
    `${SELECT_EVENT_SQL}
     WHERE user_id = $1 AND action = ANY ($2)
     ORDER BY occurred_at DESC, id DESC
     LIMIT $3`,
    [userId, actions, rowCount],
  );
  return rows.map(convertToAuditEvent);
}
