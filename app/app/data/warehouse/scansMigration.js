export const migration = `
-- counted_at is a line's first scan. mark: 'count_again' (the item moved between its scans) or 'overtaken' (a later
-- count of it stands).
ALTER TABLE count_lines ADD COLUMN last_scanned_at TEXT;
ALTER TABLE count_lines ADD COLUMN mark TEXT;

-- The last location scanned was refused, so the counter no longer stands at at_location_id.
ALTER TABLE counts ADD COLUMN strayed INTEGER NOT NULL DEFAULT 0;

-- A JSON list of { qty, at }: how much left the location when.
ALTER TABLE pick_lines ADD COLUMN takes TEXT;
UPDATE pick_lines SET takes = json_array(
  json_object('qty', printf('%d.%03d', picked_milli / 1000, picked_milli % 1000), 'at', picked_at)
);
ALTER TABLE pick_lines DROP COLUMN picked_milli;
ALTER TABLE pick_lines DROP COLUMN picked_at;

DELETE FROM movements WHERE item_id IN (SELECT id FROM outbox WHERE state = 'refused');
`;
