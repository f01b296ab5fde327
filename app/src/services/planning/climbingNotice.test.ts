import { stayAt } from '@yamashiori/core/plan/itinerary';
import { partySchema, tripNotesSchema } from '@yamashiori/core/plan/notice';
import { leaving } from '@yamashiori/core/plan/testing/plans';
import { createPhone, launch } from '../../../../dev/node/simulatedPhone';

const PLAN = leaving('2025-08-02 13:00', stayAt(1));

const detailsOf = (leader, party = {}, trip = {}) => ({
    party: partySchema.parse({ members: [{ id: 'a', name: '山田 花子', ...leader }], ...party }),
    trip: tripNotesSchema.parse(trip),
});

async function printed({
    details = detailsOf({}),
    plan = PLAN,
    language = 'ja',
    units = 'metric',
}) {
    const { phone, services } = await launch(createPhone({ language }));
    jest.spyOn(phone.connectivity, 'isOnline').mockResolvedValue(false);
    await services.settings.update({ units });
    await services.climbingNotice.share(plan, details);
    const [{ html, path }] = phone.printer.pages;
    return { html, path, text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

test('offline, the notice holds the party, times, map, escape plan and equipment', async () => {
    const details = detailsOf(
        { age: '４２', contactName: '山田 太郎（夫）', contactPhone: '090-0000-0000' },
        { equipment: ['helmet'] },
        { escape: '荒天時は小屋で停滞' }
    );
    const { text, html, path } = await printed({ details });
    for (const part of [
        '入山 2025年8月2日(土) 13:00 登山口',
        '下山予定 2025年8月3日(日) 10:00 登山口',
        '1泊2日 ／ 8月2日(土) 小屋',
        '代表者 山田 花子 42 山田 太郎（夫） 090-0000-0000',
        '山頂 08:00 08:00 2,000 m 36.0200, 138.0000 引き返し時刻',
        '荒天時は小屋で停滞',
        '■ ヘルメット □ ロープ',
        'アプリからの提出は行われていません',
    ]) {
        expect(text).toContain(part);
    }
    expect(html).toMatch(/class="route"\s+points="[\d., ]+"/);
    expect(path).toBe('outbox/登山届_2025-08-02_試験岳.pdf');
});

test('in English with feet, it is still Japanese and metric, with English beside', async () => {
    const { text } = await printed({ language: 'en', units: 'imperial' });
    expect(text).toContain('下山予定 Expected down 2025年8月3日(日) 10:00');
    expect(text).toContain('試験岳 Shiken-dake');
    expect(text).toContain('2,000 m');
    expect((await printed({})).text).not.toContain('Expected down');
});

test('what was typed, or came from a file, stays text', async () => {
    const text = '<blink>"A" & $t(common.back) {{count}}';
    const all = (...fields) => Object.fromEntries(fields.map((field) => [field, text]));
    const { html } = await printed({
        plan: {
            ...PLAN,
            course: { ...PLAN.course, title: text },
            checkpoints: PLAN.checkpoints.map((checkpoint) => ({ ...checkpoint, name: text })),
        },
        details: detailsOf(
            all('name', 'phone', 'address', 'contactName', 'contactPhone'),
            all('club', 'insurance', 'colours'),
            all('food', 'transport', 'escape', 'notes')
        ),
    });
    const escaped = '&lt;blink&gt;&quot;A&quot; &amp; $t(common.back) {{count}}';
    expect(html).toContain(escaped);
    expect(html.replaceAll(escaped, '')).not.toContain('blink');
});

test('a notice without a name is refused', async () => {
    await expect(printed({ details: detailsOf({ name: '　' }) })).rejects.toThrow('氏名を入力');
});

test('the party is remembered for every route, and an escape plan only for its own', async () => {
    const { phone, services } = await launch();
    const details = detailsOf({}, {}, { escape: '往路を戻る' });
    await services.climbingNotice.remember('yari', details);
    const { climbingNotice } = (await launch(phone)).services;
    expect(await climbingNotice.details('yari')).toEqual(details);
    expect(await climbingNotice.details('fuji')).toEqual(detailsOf({}));
});
