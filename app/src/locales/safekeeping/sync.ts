import { bilingual } from '../bilingual';

export const sync = bilingual(
    {
        toggle: 'Sync between devices',
        needsPro: 'Part of Pro',
        through: {
            iCloud: 'Through your iCloud Drive',
            folder: 'Choose an empty cloud folder, then the same one on your other devices',
        },
        phoneOnly:
            'That folder is in this phone’s own storage. It reaches your other devices only if another app syncs it.',
        last: 'Last synced {{day}} {{clock}}',
        never: 'Not synced yet',
        waiting_one: '{{count}} change waiting',
        waiting_other: '{{count}} changes waiting',
        nothingWaiting: 'Nothing waiting',
        running: 'Syncing',
        now: 'Sync now',
    },
    {
        toggle: '端末間で同期',
        needsPro: 'Proの機能です',
        through: {
            iCloud: '自分のiCloud Driveを使います',
            folder: 'クラウド上の空のフォルダを選び、ほかの端末でも同じフォルダを選びます',
        },
        phoneOnly:
            '端末内のフォルダが選ばれています。別のアプリで同期しない限り、ほかの端末には届きません。',
        last: '最終同期 {{day}} {{clock}}',
        never: 'まだ同期していません',
        waiting_other: '送信待ち {{count}}件',
        nothingWaiting: '送信待ちはありません',
        running: '同期中',
        now: '今すぐ同期',
    }
);
