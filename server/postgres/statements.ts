import { ROOM_CHANNEL } from './listenForRoomChanges';

/** Each is one statement, and so one transaction. Casts to float8 make `pg` return numbers. */
export const STATEMENTS = {
  getTime: 'SELECT get_time_ms()::float8 AS "nowMs"',

  saveQuestions: `
    INSERT INTO questions (id, edition_version, question)
    SELECT question->>'id', $2, question FROM json_array_elements($1) AS question ORDER BY 1
    ON CONFLICT (id) DO UPDATE
    SET edition_version = excluded.edition_version, question = excluded.question
    WHERE questions.edition_version <= excluded.edition_version`,

  getQuestions: 'SELECT question FROM questions WHERE id = ANY($1)',

  insertRoom: `
    WITH inserted_rooms AS (
      INSERT INTO rooms (code, revision, due_at, host_timeout_ms, state, expires_at, questions)
      VALUES ($1, $2, $3, $4, $5, $6, $7)
      ON CONFLICT DO NOTHING
      RETURNING code
    )
    INSERT INTO host_presence (code, seen_uptime_ms)
    SELECT code, (SELECT uptime_ms FROM server_uptime) FROM inserted_rooms`,

  // $2 and $3 are the expiry time and revision of the caller's copy, which is not sent again.
  readRoom: `
    SELECT
      CASE WHEN (expires_at, revision) IS DISTINCT FROM ($2, $3) THEN state END AS state,
      CASE WHEN expires_at IS DISTINCT FROM $2 THEN questions END AS questions,
      get_time_ms()::float8 AS "nowMs",
      ((SELECT uptime_ms FROM server_uptime) - seen_uptime_ms)::float8 AS "hostAbsentMs"
    FROM rooms JOIN host_presence USING (code)
    WHERE code = $1`,

  replaceRoom: `
    UPDATE rooms SET revision = $2, due_at = $3, host_timeout_ms = $4, state = $5
    WHERE code = $1 AND revision = $2 - 1
    RETURNING CASE WHEN $6 THEN pg_notify('${ROOM_CHANNEL}', code) END`,

  listDueRooms: `
    SELECT code FROM rooms JOIN host_presence USING (code)
    WHERE due_at IS NOT NULL AND (
      due_at <= get_time_ms()
      OR (SELECT uptime_ms FROM server_uptime) - seen_uptime_ms > host_timeout_ms
    )
    ORDER BY due_at`,

  deleteExpiredRooms: `
    DELETE FROM rooms WHERE expires_at + $1 < get_time_ms()
    RETURNING pg_notify('${ROOM_CHANNEL}', code)`,

  advanceUptime: `
    UPDATE server_uptime
    SET uptime_ms = uptime_ms + least(greatest(get_time_ms() - heartbeat_at, 0), $1),
      heartbeat_at = get_time_ms()`,

  markHostsPresent: `
    UPDATE host_presence SET seen_uptime_ms = (SELECT uptime_ms FROM server_uptime)
    WHERE code = ANY($1)`,
};
