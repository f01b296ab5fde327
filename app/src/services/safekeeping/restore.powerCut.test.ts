import { createPhone, launch } from '../../../../dev/node/simulatedPhone';
import { backUp, phoneWithBackup, restore, watchingWrites } from './testing/backups';
import { addOneOfEach, everythingIn, TRACK } from './testing/hikerData';

let source;
let newerBackup;

// The newer backup replaces a record, its track, a plan and a setting, and adds one of each kind.
beforeAll(async () => {
    source = await phoneWithBackup();
    const { services, record, plan } = source;
    await services.records.update(record.id, { note: 'Edited' }, [TRACK[0]]);
    await services.plans.rename(plan.id, 'Renamed');
    await services.settings.update({ alertsOn: false });
    await addOneOfEach(services);
    newerBackup = await backUp(services);
});

async function getStateAfterLaunch(phone) {
    const { services } = await launch(phone);
    return {
        items: await everythingIn(services),
        settings: services.settings.current(),
        fileNames: [...(await phone.files.list('photos')), ...(await phone.files.list('memos'))],
    };
}

/** Restores the newer backup over the older one, and kills the app after `writeCount` writes. */
async function killRestoreAfter(writeCount) {
    const phone = createPhone();
    let remainingWrites = Infinity;
    let reportKill;
    const killed = new Promise((resolve) => (reportKill = resolve));
    const { services } = await launch(
        watchingWrites(phone, () => remainingWrites-- === 0 && new Promise(() => reportKill()))
    );
    await restore(services, source.bytes);
    await services.storage.memos.remove(source.memo.id);
    const initialState = await getStateAfterLaunch(phone);

    remainingWrites = writeCount;
    const counts = await Promise.race([killed, restore(services, newerBackup)]);
    await phone.database.exec('ROLLBACK').catch(() => undefined);
    return { phone, initialState, isComplete: counts !== undefined };
}

/** Returns one phone for every third write at which the merge can be interrupted. */
async function createPartialMerges() {
    const partialMerges = [];
    for (let writeCount = 0; ; writeCount += 3) {
        const result = await killRestoreAfter(writeCount);
        if (result.isComplete) break;
        const journalRows = await result.phone.database.all('SELECT path FROM restore_journal');
        if (journalRows.length > 0) partialMerges.push(result);
    }
    expect(partialMerges.length).toBeGreaterThan(8);
    return partialMerges;
}

async function zeroStagedTrack({ files }) {
    const path = `restore/records/${source.record.id}.track.json`;
    await files.write(path, new Uint8Array(await files.sizeOf(path)));
}

async function truncateNewPhoto({ files }) {
    const names = await source.phone.files.list('photos');
    const name = names.find((each) => !each.startsWith(source.photo.id));
    const isMoved = (await files.sizeOf(`photos/${name}`)) !== null;
    await files.write(isMoved ? `photos/${name}` : `restore/photos/${name}`, new Uint8Array());
}

test.each([
    ['zeroes a staged track', zeroStagedTrack],
    ['truncates a new photo', truncateNewPhoto],
    ['loses the commit marker', (phone) => phone.keyValues.removeItem('restoreCommitted')],
])('a merge is rolled back after a power cut that %s', async (_, corruptStorage) => {
    for (const { phone, initialState } of await createPartialMerges()) {
        await corruptStorage(phone);
        expect(await getStateAfterLaunch(phone)).toEqual(initialState);
    }
});

test('a rollback keeps an edit made after the merge', async () => {
    const { phone } = (await createPartialMerges()).pop();
    const { id } = source.record;
    await phone.database.run('UPDATE records SET updated_at = updated_at + 1 WHERE id = ?', [id]);
    await zeroStagedTrack(phone);
    const { items } = await getStateAfterLaunch(phone);
    expect(items[id]).toMatchObject({ note: 'Edited' });
});

test('a restore does not replace an intact photo with a staged copy', async () => {
    const { phone, services, bytes } = await phoneWithBackup();
    const move = jest.spyOn(phone.files, 'move');
    await restore(services, bytes);
    expect(move).not.toHaveBeenCalled();
});
