-- The answer key. A question stays after its edition is withdrawn, for apps that still hold it.
CREATE TABLE questions (
  id text PRIMARY KEY,
  edition_version integer NOT NULL,
  question json NOT NULL
);

-- A room is one row, players and answers included, so that one conditional UPDATE changes it
-- atomically. Times are epoch milliseconds.
CREATE TABLE rooms (
  code text PRIMARY KEY,
  revision integer NOT NULL,
  expires_at bigint NOT NULL,
  -- Null once the room has finished.
  due_at bigint,
  host_timeout_ms integer NOT NULL,
  -- The Room of server/rooms/room.ts. `questions` is separate because it is never rewritten.
  state json NOT NULL,
  questions json NOT NULL
);

-- One row. `uptime_ms` advances only while an instance is running and can reach the database.
CREATE TABLE server_uptime (
  uptime_ms bigint NOT NULL,
  heartbeat_at bigint NOT NULL
);
INSERT INTO server_uptime VALUES (0, 0);

-- Separate from `rooms`, so that a heartbeat never locks a room.
CREATE TABLE host_presence (
  code text PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
  seen_uptime_ms bigint NOT NULL
);

CREATE FUNCTION get_time_ms() RETURNS bigint LANGUAGE sql STABLE
AS 'SELECT (extract(epoch FROM statement_timestamp()) * 1000)::bigint';
