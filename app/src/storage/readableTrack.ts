import { decodeTrack } from '@yamashiori/core/track/codec';
import type { Track } from '@yamashiori/core/track/model';
import type { SqlReader } from '../interfaces/database';

/** A record's track, or null where its bytes are damaged. A failure of the database still throws. */
export async function readableTrack(reader: SqlReader, recordId: string): Promise<Track | null> {
    const [row] = await reader.all<{ points: Uint8Array }>(
        'SELECT points FROM tracks WHERE record_id = ?',
        [recordId]
    );
    try {
        const track = row ? decodeTrack(row.points) : [];
        const placed = track.every((part) => part.every(({ lat, lon }) => isFinite(lat + lon)));
        return placed ? track : null;
    } catch {
        return null;
    }
}
