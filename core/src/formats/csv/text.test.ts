import { Cancelled } from '../pacing';
import { readHikeFile } from '../readHikeFile';
import { encoded, fileOf } from '../testing/files';

const createLogbook = (note) => `Date,Mountain,Note\r\n2024-08-03,Fuji,${note}\r\n`;

async function readNotes(content, options?) {
    const { hikes } = await readHikeFile(fileOf('a.csv', content), options);
    return hikes.map(({ facts }) => facts.note);
}

test.each(['晴', 'GPS不調のため5km地点で下山', 'Tanaka山岳会'])(
    'Shift_JIS under English headings keeps %s',
    async (note) => {
        expect(await readNotes(encoded(createLogbook(note), 'SJIS'))).toEqual([note]);
    }
);

describe('a file of several chunks', () => {
    const note = `雷鳥, "${'x'.repeat(10_000)}"\n晴れ`;
    const row = `2024/8/3,"${note.replaceAll('"', '""')}"\r\n`;
    const text = `日付,メモ\r\n${row.repeat(60)}`;

    test('keeps quoted cells that span chunk boundaries', async () => {
        expect(await readNotes(text)).toEqual(Array(60).fill(note));
    });

    test('reports the row number of an unclosed quotation mark', async () => {
        await expect(readNotes(`${text}2024/8/4,"a`)).rejects.toThrow(/csvQuote.*"row":62/);
    });

    test('can be cancelled', async () => {
        await expect(readNotes(text, { signal: { aborted: true } })).rejects.toThrow(Cancelled);
    });
});
