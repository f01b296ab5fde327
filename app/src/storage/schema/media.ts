/** Recorded heights run a little over a summit's surveyed one. Within this, the survey's is used. */
const HEIGHT_ERROR_M = 60;

const forgetRecord = `
    DELETE FROM hike_figures WHERE record_id = OLD.id;
    DELETE FROM ascents WHERE record_id = OLD.id;`;

const mountains = `json_each(iif(NEW.state = 'finished', NEW.body, '{}'), '$.mountains')`;

const countRecord = `
    INSERT INTO hike_figures
    SELECT NEW.id, NEW.date, NEW.body ->> 'distanceM', NEW.body ->> 'gainM',
        NEW.body ->> 'movingMin', NEW.body ->> 'standardMin',
        iif(top IS NULL OR NEW.body ->> 'highestM' > top + ${HEIGHT_ERROR_M},
            NEW.body ->> 'highestM', top),
        attempts, summits
    FROM (
        SELECT count(*) AS attempts, total(value ->> 'summited') AS summits,
            max(iif(value ->> 'summited', value ->> 'elevationM', NULL)) AS top
        FROM ${mountains} WHERE type = 'object'
    )
    WHERE NEW.state = 'finished' AND NEW.date IS NOT NULL;
    INSERT INTO ascents
    SELECT DISTINCT value ->> 'mountainId', NEW.date, NEW.id FROM ${mountains}
    WHERE type = 'object' AND value ->> 'summited' AND value ->> 'mountainId' IS NOT NULL;`;

const addToMonth = (row: 'NEW' | 'OLD', sign: 1 | -1) => `
    INSERT INTO month_totals VALUES (
        substr(${row}.date, 1, 7), ${sign}, ${sign} * ifnull(${row}.distance_m, 0),
        ${sign} * ifnull(${row}.gain_m, 0), ${sign} * ifnull(${row}.moving_min, 0),
        ${sign} * ${row}.attempts, ${sign} * ${row}.summits
    ) ON CONFLICT (month) DO UPDATE SET
        hikes = hikes + excluded.hikes, distance_m = distance_m + excluded.distance_m,
        gain_m = gain_m + excluded.gain_m, moving_min = moving_min + excluded.moving_min,
        attempts = attempts + excluded.attempts, summits = summits + excluded.summits;`;

/**
 * Triggers keep the figures of finished records, so Peaks and Stats read no record, and an edit,
 * a restore and a sync all count alike. `photo_queue` holds library photos not yet copied.
 */
export const mediaTables = `
    CREATE TABLE hike_figures (
        record_id TEXT PRIMARY KEY, date TEXT, distance_m REAL, gain_m REAL, moving_min REAL,
        standard_min REAL, highest_m REAL, attempts INTEGER, summits INTEGER
    );
    CREATE INDEX hike_figures_by_date ON hike_figures (date);
    CREATE INDEX hike_figures_by_distance ON hike_figures (distance_m DESC, date);
    CREATE INDEX hike_figures_by_gain ON hike_figures (gain_m DESC, date);
    CREATE INDEX hike_figures_by_time ON hike_figures (moving_min DESC, date);
    CREATE INDEX hike_figures_by_height ON hike_figures (highest_m DESC, date);
    CREATE TABLE ascents (mountain_id TEXT, date TEXT, record_id TEXT);
    CREATE INDEX ascents_by_mountain ON ascents (mountain_id, date);
    CREATE INDEX ascents_by_record ON ascents (record_id);
    CREATE TABLE month_totals (
        month TEXT PRIMARY KEY, hikes INTEGER, distance_m REAL, gain_m REAL, moving_min REAL,
        attempts INTEGER, summits INTEGER
    );

    CREATE TRIGGER count_new_record AFTER INSERT ON records BEGIN ${countRecord} END;
    CREATE TRIGGER count_changed_record AFTER UPDATE ON records
        BEGIN ${forgetRecord} ${countRecord} END;
    CREATE TRIGGER forget_record AFTER DELETE ON records BEGIN ${forgetRecord} END;
    CREATE TRIGGER add_to_month AFTER INSERT ON hike_figures BEGIN ${addToMonth('NEW', 1)} END;
    CREATE TRIGGER take_from_month AFTER DELETE ON hike_figures BEGIN ${addToMonth('OLD', -1)} END;

    CREATE TABLE photo_queue (
        photo_id TEXT PRIMARY KEY, record_id TEXT NOT NULL, library_id TEXT NOT NULL,
        taken_at INTEGER, UNIQUE (record_id, library_id)
    );
`;
