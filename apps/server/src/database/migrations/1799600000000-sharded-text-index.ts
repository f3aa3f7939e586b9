import { SqlMigration } from './sql-migration.ts';

/**
 * The index for the Log search. With `gin_trgm_ops`, a search reads the entries of all users for each trigram, and a
 * term of one or two characters has no trigram. Here each key is a trigram prefixed with one of 256 user shards, so a
 * search reads only its own shard, and a shorter term is a prefix of the keys that it matches.
 */
export class ShardedTextIndex1799600000000 extends SqlMigration {
  readonly sql = `
    CREATE FUNCTION get_search_shard(user_id uuid) RETURNS text
      LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN left(user_id::text, 2);

    -- One key per character of search_text: shard, that character, and up to two characters after it.
    CREATE FUNCTION build_search_vector(shard text, search_text text) RETURNS tsvector
      LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
      DECLARE
        first_character text;
        trigram text := '';
        keys text[] := '{}';
      BEGIN
        -- The trigram slides from the end to the start. Calling substr per character takes quadratic time in UTF-8.
        FOREACH first_character IN ARRAY string_to_array(reverse(search_text), NULL) LOOP
          trigram := first_character || left(trigram, 2);
          keys := array_append(keys, shard || trigram);
        END LOOP;
        RETURN array_to_tsvector(keys);
      END $$;

    -- Matches every text that contains term, and texts that have all of its trigrams elsewhere.
    CREATE FUNCTION build_search_query(shard text, term text) RETURNS tsquery
      LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN (
        CASE WHEN length(term) < 3 THEN quote_literal(shard || term) || ':*'
        ELSE (
          SELECT string_agg(quote_literal(shard || substr(term, start_index, 3)), ' & ')
          FROM generate_series(1, length(term) - 2) start_index)
        END)::tsquery;

    DROP INDEX sighting_by_text;
    -- Every search reads the pending list, and the insert that fills it has to merge it, so it is kept short.
    CREATE INDEX sighting_by_text ON sighting
      USING gin ((ARRAY[user_id]), build_search_vector(get_search_shard(user_id), search_text))
      WITH (gin_pending_list_limit = 512);
  `;
}
