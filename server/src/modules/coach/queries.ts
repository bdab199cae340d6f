import type { OwnerTransaction } from '../../db/transactions.ts';
import type { CalendarDate } from '../../domain/dates.ts';
import type { Task, Touch } from '../../domain/records.ts';
import { formatSelectList } from '../sync/tables.ts';

export async function selectCoachTasksByDate(
  { client, ownerId }: OwnerTransaction,
  date: CalendarDate,
): Promise<Task[]> {
  const { rows } = await client.query<Task>(
    `SELECT ${formatSelectList('tasks')} FROM keyfolk.tasks
     WHERE owner_id = $1 AND kind = 'coach' AND scheduled_at = $2 ORDER BY id`,
    [ownerId, date],
  );
  return rows;
}

export async function selectTouchesOfMonth(
  { client, ownerId }: OwnerTransaction,
  date: CalendarDate,
): Promise<Touch[]> {
  const { rows } = await client.query<Touch>(
    `SELECT ${formatSelectList('touches')} FROM keyfolk.touches
     WHERE owner_id = $1 AND local_date BETWEEN date_trunc('month', $2::date)::date AND $2::date`,
    [ownerId, date],
  );
  return rows;
}
