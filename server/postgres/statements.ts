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
      INSERT INTO rooms SELECT * FROM json_populate_record(NULL::rooms, $1)
      ON CONFLICT DO NOTHING
      RETURNING code
    )
    INSERT INTO host_presence (code, seen_uptime_ms)
    SELECT code, (SELECT uptime_ms FROM server_uptime) FROM inserted_rooms`,

  // `expires_at` and `revision` identify the caller's copy of a room, which is not sent again.
  readRooms: `
    SELECT index, get_time_ms()::float8 AS "nowMs",
      ((SELECT uptime_ms FROM server_uptime) - seen_uptime_ms)::float8 AS "hostAbsentMs",
      CASE WHEN (rooms.expires_at, rooms.revision)
        IS DISTINCT FROM (copies.expires_at, copies.revision) THEN state END AS state,
      CASE WHEN rooms.expires_at IS DISTINCT FROM copies.expires_at THEN questions END AS questions
    FROM json_to_recordset($1) AS copies (index int, code text, expires_at bigint, revision int)
    JOIN rooms USING (code) JOIN host_presence USING (code)
    WHERE rooms.code = ANY($2) AND host_presence.code = ANY($2)`,

  // Locks in code order, so that two instances cannot deadlock. Of several changes to one room,
  // UPDATE applies and returns only one.
  replaceRooms: `
    WITH locked_rooms AS (SELECT code FROM rooms WHERE code = ANY($2) ORDER BY code FOR NO KEY UPDATE)
    UPDATE rooms
    SET revision = changes.revision, due_at = changes.due_at,
      host_timeout_ms = changes.host_timeout_ms, state = changes.state
    FROM json_to_recordset($1) AS changes (
      index int, code text, revision int, due_at bigint, host_timeout_ms int, state json,
      should_notify boolean
    ) JOIN locked_rooms USING (code)
    WHERE rooms.code = changes.code AND rooms.revision = changes.revision - 1
    RETURNING index, CASE WHEN should_notify THEN pg_notify('${ROOM_CHANNEL}', rooms.code) END`,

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
