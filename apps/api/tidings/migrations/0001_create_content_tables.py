"""Create the public content tables."""

from alembic import op

revision = "0001"
down_revision = None
branch_labels = ("default",)


def upgrade() -> None:
    op.execute("""
        CREATE TYPE town AS ENUM
            ('oakBluffs', 'edgartown', 'vineyardHaven', 'westTisbury', 'chilmark', 'aquinnah');
        CREATE TYPE review_status AS ENUM ('pending', 'approved', 'rejected');
        CREATE TYPE schedule_status AS ENUM ('scheduled', 'canceled', 'postponed');
        CREATE TYPE event_category AS ENUM ('music', 'art', 'talk', 'kids', 'market', 'other');
        CREATE TYPE event_source AS ENUM ('editor', 'submission', 'import');
        CREATE TYPE guide_category AS ENUM
            ('firstVisit', 'itinerary', 'wedding', 'kids', 'rainyDay');
        CREATE TYPE season AS ENUM ('winter', 'spring', 'summer', 'fall');
        CREATE TYPE sponsor_slot AS ENUM ('weekends', 'events', 'guides');

        CREATE TABLE content_revision (
            singleton boolean PRIMARY KEY,
            revision bigint NOT NULL,
            CONSTRAINT content_revision_single_row CHECK (singleton)
        );
        INSERT INTO content_revision VALUES (true, 0);

        CREATE TABLE sponsors (
            id uuid PRIMARY KEY,
            name text NOT NULL,
            banner_url text NOT NULL,
            link_url text NOT NULL,
            active_from date NOT NULL,
            active_to date NOT NULL,
            slot sponsor_slot NOT NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT sponsors_name_length CHECK (char_length(name) BETWEEN 1 AND 120),
            CONSTRAINT sponsors_date_order CHECK (active_to >= active_from),
            CONSTRAINT sponsors_banner_url_scheme CHECK (banner_url ~* '^https?://'),
            CONSTRAINT sponsors_link_url_scheme CHECK (link_url ~* '^https?://')
        );

        CREATE TABLE weekends (
            id uuid PRIMARY KEY,
            title text NOT NULL,
            start_date date NOT NULL,
            end_date date NOT NULL,
            town town,
            description text NOT NULL,
            url text,
            cover_url text,
            illustration_key text NOT NULL,
            featured boolean NOT NULL,
            feature_order integer NOT NULL,
            status review_status NOT NULL,
            has_projected_dates boolean NOT NULL,
            schedule_status schedule_status NOT NULL,
            schedule_status_note text,
            sponsor_id uuid REFERENCES sponsors ON DELETE SET NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT weekends_title_length CHECK (char_length(title) BETWEEN 3 AND 120),
            CONSTRAINT weekends_description_length CHECK (char_length(description) <= 2000),
            CONSTRAINT weekends_date_order CHECK (end_date >= start_date),
            CONSTRAINT weekends_url_scheme CHECK (url ~* '^https?://'),
            CONSTRAINT weekends_cover_url_scheme CHECK (cover_url ~* '^https?://')
        );

        CREATE TABLE events (
            id uuid PRIMARY KEY,
            title text NOT NULL,
            starts_at timestamptz NOT NULL,
            ends_at timestamptz,
            all_day boolean NOT NULL,
            first_date date NOT NULL GENERATED ALWAYS AS (
                date(starts_at AT TIME ZONE 'America/New_York')
            ) STORED,
            -- ends_at is exclusive, and an end at or before 5 AM belongs to the previous date.
            last_date date NOT NULL GENERATED ALWAYS AS (greatest(
                date(starts_at AT TIME ZONE 'America/New_York'),
                date(ends_at AT TIME ZONE 'America/New_York' - interval '5 hours 1 microsecond')
            )) STORED,
            town town NOT NULL,
            place text NOT NULL,
            address text,
            lat double precision,
            lng double precision,
            category event_category NOT NULL,
            price_text text,
            url text,
            phone text,
            description text NOT NULL,
            status review_status NOT NULL,
            schedule_status schedule_status NOT NULL,
            schedule_status_note text,
            source event_source NOT NULL,
            weekend_id uuid REFERENCES weekends ON DELETE SET NULL,
            series_id uuid,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT events_title_length CHECK (char_length(title) BETWEEN 3 AND 120),
            CONSTRAINT events_description_length CHECK (char_length(description) <= 2000),
            CONSTRAINT events_time_order CHECK (ends_at > starts_at),
            CONSTRAINT events_all_day_bounds CHECK (NOT all_day OR (
                ends_at IS NOT NULL
                AND CAST(starts_at AT TIME ZONE 'America/New_York' AS time) = time '00:00'
                AND CAST(ends_at AT TIME ZONE 'America/New_York' AS time) = time '00:00'
            )),
            CONSTRAINT events_coordinate_pair CHECK ((lat IS NULL) = (lng IS NULL)),
            CONSTRAINT events_coordinate_range CHECK (abs(lat) <= 90 AND abs(lng) <= 180),
            CONSTRAINT events_url_scheme CHECK (url ~* '^https?://')
        );
        CREATE INDEX ix_events_status_dates ON events (status, first_date, last_date);
        CREATE INDEX ix_events_weekend_id ON events (weekend_id);
        CREATE INDEX ix_events_series_id ON events (series_id);

        CREATE TABLE schedule_items (
            id uuid PRIMARY KEY,
            weekend_id uuid NOT NULL REFERENCES weekends ON DELETE CASCADE,
            day date NOT NULL,
            time text,
            title text NOT NULL,
            place text,
            event_id uuid REFERENCES events ON DELETE SET NULL,
            CONSTRAINT schedule_items_title_length CHECK (char_length(title) BETWEEN 1 AND 120),
            CONSTRAINT schedule_items_time_format CHECK (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$')
        );
        CREATE INDEX ix_schedule_items_weekend_id ON schedule_items (weekend_id);
        CREATE INDEX ix_schedule_items_event_id ON schedule_items (event_id);

        CREATE TABLE guides (
            id uuid PRIMARY KEY,
            title text NOT NULL,
            category guide_category NOT NULL,
            seasons season[] NOT NULL,
            body_markdown text NOT NULL,
            author_name text,
            cover_url text,
            illustration_key text NOT NULL,
            published boolean NOT NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT guides_title_length CHECK (char_length(title) BETWEEN 3 AND 120),
            CONSTRAINT guides_cover_url_scheme CHECK (cover_url ~* '^https?://')
        );

        CREATE TABLE guide_places (
            id uuid PRIMARY KEY,
            guide_id uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
            sort_index integer NOT NULL,
            name text NOT NULL,
            town town,
            url text,
            phone text,
            CONSTRAINT guide_places_name_length CHECK (char_length(name) BETWEEN 1 AND 120),
            CONSTRAINT guide_places_url_scheme CHECK (url ~* '^https?://')
        );
        CREATE INDEX ix_guide_places_guide_id ON guide_places (guide_id);

        CREATE TABLE venues (
            id uuid PRIMARY KEY,
            name text NOT NULL,
            town town NOT NULL,
            address text,
            lat double precision,
            lng double precision,
            aliases text[] NOT NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT venues_name_length CHECK (char_length(name) BETWEEN 1 AND 120),
            CONSTRAINT venues_coordinate_pair CHECK ((lat IS NULL) = (lng IS NULL)),
            CONSTRAINT venues_coordinate_range CHECK (abs(lat) <= 90 AND abs(lng) <= 180)
        );
    """)
