import { bilingual } from './bilingual';
import { backup } from './safekeeping/backup';
import { credits } from './safekeeping/credits';
import { errors } from './safekeeping/errors';
import { pro } from './safekeeping/pro';
import { settings } from './safekeeping/settings';
import { sync } from './safekeeping/sync';

export const safekeeping = bilingual(
    {
        settings: settings.en,
        backup: backup.en,
        sync: sync.en,
        pro: pro.en,
        credits: credits.en,
        errors: errors.en,
    },
    {
        settings: settings.ja,
        backup: backup.ja,
        sync: sync.ja,
        pro: pro.ja,
        credits: credits.ja,
        errors: errors.ja,
    }
);
