-- Prefixes and trigrams are keys of their own, because GIN can skip through an exact key's rows but
-- has to read all the rows of a partial one.
DROP FUNCTION to_search_vector CASCADE;

CREATE FUNCTION to_word_prefixes(folded_text text) RETURNS text[] LANGUAGE sql IMMUTABLE
  RETURN ARRAY(SELECT left(word, size) FROM string_to_table(folded_text, ' ') word, generate_series(1, length(word)) size);
CREATE INDEX users_search_idx ON users USING gin (to_word_prefixes(search_text)) WITH (gin_pending_list_limit = 64);
CREATE INDEX users_instructor_search_idx ON users USING gin (to_word_prefixes(search_text))
  WITH (gin_pending_list_limit = 64) WHERE is_instructor;

-- Includes the last two characters and the last one, so that every substring starts a key.
CREATE FUNCTION to_trigrams(folded_text text) RETURNS tsvector LANGUAGE sql IMMUTABLE
  RETURN array_to_tsvector(ARRAY(SELECT substr(folded_text, start, 3) FROM generate_series(1, length(folded_text)) start));
-- The console searches every event. Discovery adds the second column, which only unfinished events have.
CREATE INDEX events_search_idx ON events
  USING gin (to_trigrams(search_text), (ARRAY[CASE WHEN completed_at IS NULL AND cancelled_at IS NULL THEN grid_cell END]))
  WITH (gin_pending_list_limit = 64);
