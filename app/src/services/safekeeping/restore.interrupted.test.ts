import { Cancelled } from '@yamashiori/core/formats/pacing';
import { createPhone, launch } from '../../../../dev/node/simulatedPhone';
import { phoneWithBackup, refusalOf, restore, watchingWrites } from './testing/backups';
import { everythingIn } from './testing/hikerData';

let old;
beforeAll(async () => void (old = await phoneWithBackup()));

/** Restores on a new phone, and calls `strike` before the write after the first `allowed`. */
async function interrupted(allowed, strike) {
    const phone = createPhone();
    let writesLeft = Infinity;
    let die;
    const killed = new Promise((resolve) => (die = () => new Promise(() => resolve('killed'))));
    const { services } = await launch(
        watchingWrites(phone, () => writesLeft-- === 0 && strike({ phone, die }))
    );
    writesLeft = allowed;
    const ending = await Promise.race([killed, refusalOf(restore(services, old.bytes))]);
    await phone.database.exec('ROLLBACK').catch(() => undefined);
    phone.conditions.set({ diskFull: false });
    return { phone, ending, struck: writesLeft < 0 };
}

async function afterNextLaunch(phone) {
    const { services } = await launch(phone);
    const restored = services.settings.current().units === 'imperial';
    expect(await everythingIn(services)).toEqual(restored ? await everythingIn(old.services) : {});
    expect(await phone.files.list('photos')).toHaveLength(restored ? 1 : 0);
    return restored ? 'all' : 'nothing';
}

test.each([
    ['is killed', ({ die }) => die(), /killed/],
    [
        'runs out of space',
        ({ phone }) => phone.conditions.set({ diskFull: true }),
        /free some space|not refused/i,
    ],
])('a restore that %s before any one of its writes is all or nothing', async (_, strike, told) => {
    const outcomes = [];
    for (let allowed = 0; ; allowed++) {
        const { phone, ending, struck } = await interrupted(allowed, strike);
        if (!struck) break;
        expect(ending).toMatch(told);
        outcomes.push(await afterNextLaunch(phone));
    }
    expect(outcomes.join(' ')).toMatch(/^(nothing ){5,}(all ?){5,}$/);
});

test('a staged photo that a power cut left short is not restored, and the hiker is told', async () => {
    let phone;
    for (let allowed = 0; !(await phone?.keyValues.getItem('restoreCommitted')); allowed++) {
        ({ phone } = await interrupted(allowed, ({ die }) => die()));
    }
    await phone.files.write(`restore/photos/${old.photo.id}.jpg`, new Uint8Array(3));

    const { services } = await launch(phone);
    const told = new Promise((_, reject) => services.events.on('problem', reject));
    services.events.emit('foreground');
    expect(await refusalOf(told)).toMatch(/Restore the same backup again/);
    expect(await everythingIn(services)).toEqual({});
    await restore(services, old.bytes);
    expect(await afterNextLaunch(phone)).toBe('all');
});

test('cancelling the check changes nothing', async () => {
    const { phone, services } = await launch();
    const cancelled = restore(services, old.bytes, { signal: { aborted: true } });
    await expect(cancelled).rejects.toThrow(Cancelled);
    expect(await phone.files.list('restore')).toEqual([]);
    expect(await afterNextLaunch(phone)).toBe('nothing');
});
