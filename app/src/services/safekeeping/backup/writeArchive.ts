import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { Refusal } from '@yamashiori/core/refusal';
import type { ByteReader, ByteWriter } from '../../../interfaces/files';
import type { Keeper } from '../keeper';
import { requireRoom } from './longJob';
import { writeManifest } from './manifest';
import type { Listed } from './takeInventory';
import { END_OF_ARCHIVE, spanOf, writeMember } from './tar';

export async function writeArchive(
    { adapters: { files, hashing, clock } }: Keeper,
    { listed, spool, archive }: { listed: Listed[]; spool: ByteReader; archive: ByteWriter },
    pacing: Pacing
): Promise<void> {
    const pace = pacer(pacing);
    const entries = listed.map(({ entry }) => entry);
    const totalBytes = entries.reduce((sum, entry) => sum + spanOf(entry), 0);
    await requireRoom(files, totalBytes);

    const createdAt = new Date(clock.now()).toISOString();
    await writeManifest(archive, hashing, { createdAt, files: entries });
    let writtenBytes = 0;
    for (const { entry, readAgain } of listed) {
        const body = await (readAgain ? readAgain() : spool.read(entry.size));
        if (!body) throw new Refusal('safekeeping.errors.notVerified');
        await writeMember(archive, entry.path, body);
        writtenBytes += spanOf(entry);
        await pace(writtenBytes / totalBytes);
    }
    await archive.write(END_OF_ARCHIVE);
}
