import { createHash } from 'node:crypto';
import { packTar, unpackTar } from 'modern-tar';
import { launch } from '../../../../../dev/node/simulatedPhone';
import { outsideFile } from '../../../../../dev/standins/scriptedDocuments';
import { wordingFor } from '../../../locales/wording';
import { addOneOfEach } from './hikerData';

export const backUp = async (services) =>
    services.adapters.files.read((await services.backup.make()).path);

export const restore = (services, bytes, pacing?) =>
    services.restore.from(outsideFile('hikes.tar', bytes), pacing);

export async function phoneWithBackup() {
    const { phone, services } = await launch();
    const items = await addOneOfEach(services);
    await services.settings.update({ units: 'imperial' });
    return { phone, services, ...items, bytes: await backUp(services) };
}

/** The message that the hiker sees. */
export const refusalOf = (work) =>
    work.then(() => 'It was not refused', wordingFor('en', 'metric').explain);

export const sha256 = (content) => createHash('sha256').update(content).digest('hex');

/** A backup with other members or another label, and with every checksum right. */
export async function repacked(bytes, { changed = {}, label = {} }) {
    const original = (await unpackTar(bytes)).slice(2).map((each) => [each.header.name, each.data]);
    const members = Object.entries({ ...Object.fromEntries(original), ...changed })
        .filter(([, content]) => content !== null)
        .map(([path, content]) => [path, Buffer.from(content)]);
    const files = members.map(([path, body]) => ({
        path,
        size: body.length,
        sha256: sha256(body),
    }));
    const manifest = JSON.stringify({ format: 'yamashiori-backup', version: 1, files, ...label });
    const mtime = new Date('2000-01-01T00:00:00Z');
    return packTar(
        [
            ['manifest.json', Buffer.from(manifest)],
            ['manifest.sha256', Buffer.from(`${sha256(manifest)}  manifest.json\n`)],
            ...members,
        ].map(([name, body]) => ({ header: { name, size: body.length, mtime }, body }))
    );
}

/** The same phone, with `beforeWrite` awaited ahead of each change to its storage. */
export function watchingWrites(phone, beforeWrite) {
    const watched = (adapter, methods) => ({
        ...adapter,
        ...Object.fromEntries(
            methods.map((method) => [
                method,
                async (...args) => {
                    await beforeWrite();
                    return adapter[method](...args);
                },
            ])
        ),
    });
    return {
        ...phone,
        database: watched(phone.database, ['run', 'exec']),
        keyValues: watched(phone.keyValues, ['setItem', 'removeItem']),
        files: {
            ...watched(phone.files, ['write', 'move', 'remove']),
            openWriter: async (path) => watched(await phone.files.openWriter(path), ['write']),
        },
    };
}
