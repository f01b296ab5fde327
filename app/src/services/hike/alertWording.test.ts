import { wordingFor } from '../../locales/wording';
import { alertFor } from './alertWording';

jest.mock('../../locales/romaji/table.generated', () => ({ ROMAJI_TABLE: { yn1: 'Daisen' } }));

test.each([
    ['en', 'Daisen is near.'],
    ['ja', '近くに大山があります。'],
])('a side trip is announced in a script that the %s voice can speak', (language, expected) => {
    const event = { type: 'side-trip', name: '大山', extraMinutes: 20, finishAt: 0 };
    expect(alertFor(wordingFor(language, 'metric'), event, 0, 'summit:yn1').body).toContain(
        expected
    );
});
