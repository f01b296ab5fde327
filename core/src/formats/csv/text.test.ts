import { Cancelled } from '../pacing';
import { readHikeFile } from '../readHikeFile';
import { encoded, fileOf } from '../testing/files';

const createLogbook = (note) => `Date,Mountain,Note\r\n2024-08-03,Fuji,${note}\r\n`;

async function readNotes(content, options?) {
    const { hikes } = await readHikeFile(fileOf('a.csv', content), options);
    return hikes.map(({ facts }) => facts.note);
}

describe('a Windows-1252 file', () => {
    const encodeLogbook = (note) => new Uint8Array(Buffer.from(createLogbook(note), 'latin1'));

    test.each(['Café after', 'Müller', 'with René'])('keeps %s', async (note) => {
        expect(await readNotes(encodeLogbook(note))).toEqual([note]);
    });

    test.each(['Crème brûlée', 'Käse', 'Über', '5°C', '£5', 'it\x92s', '\x93nice\x94'])(
        'is rejected with the line number where %j would be garbled',
        async (note) => {
            await expect(readNotes(encodeLogbook(note))).rejects.toThrow(/csvGarbled.*"line":2/);
        }
    );
});

test.each(['晴', 'GPS不調のため5km地点で下山', 'Tanaka山岳会'])(
    'Shift_JIS under English headings keeps %s',
    async (note) => {
        expect(await readNotes(encoded(createLogbook(note), 'SJIS'))).toEqual([note]);
    }
);

describe('a file over 4 MB', () => {
    const note = `雷鳥, "${'x'.repeat(10_000)}"\n晴れ`;
    const row = `2024/8/3,"${note.replaceAll('"', '""')}"\r\n`;
    const text = `日付,メモ\r\n${row.repeat(420)}`;

    test('keeps quoted cells that span chunk boundaries', async () => {
        expect(await readNotes(text)).toEqual(Array(420).fill(note));
    });

    test('reports the row number of an unclosed quotation mark', async () => {
        await expect(readNotes(`${text}2024/8/4,"a`)).rejects.toThrow(/csvQuote.*"row":422/);
    });

    test('is rejected with the limit unless it is UTF-8', async () => {
        const bytes = new Uint8Array(Buffer.from(`\ufeff${text}`, 'utf16le'));
        await expect(readNotes(bytes)).rejects.toThrow(/needsUtf8.*"limitMb":4/);
    });

    test('can be cancelled', async () => {
        await expect(readNotes(text, { signal: { aborted: true } })).rejects.toThrow(Cancelled);
    });
});
