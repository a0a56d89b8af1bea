CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');--> statement-breakpoint

-- Removes differences of case, accents, character width and white space. Unlike unaccent, it is immutable, which a
-- generated column requires. The explicit collation makes lower independent of the database's locale.
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(lower(unaccent('unaccent'::regdictionary, normalize(value, NFKC)) COLLATE natural_order), '[ \t\r\n]+', ' ', 'g');--> statement-breakpoint

-- Returns the LIKE pattern that matches search as literal text anywhere in normalized search text.
CREATE FUNCTION build_search_pattern(search text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || regexp_replace(normalize_search_text(search), '[\\%_]', '\\\&', 'g') || '%';--> statement-breakpoint

CREATE FUNCTION join_json_values(object jsonb) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (SELECT string_agg(value, chr(31)) FROM jsonb_each_text(object));--> statement-breakpoint

-- Returns a registration, serial number or code without its spaces and hyphens, or null for other text.
CREATE FUNCTION compact_identifier(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN value ~ '[0-9]' AND value !~ '[a-z]{5}' THEN nullif(translate(value, ' -', ''), value) END;--> statement-breakpoint

CREATE FUNCTION join_compact_identifiers(object jsonb) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (SELECT string_agg(compact_identifier(value), chr(31)) FROM jsonb_each_text(object));
