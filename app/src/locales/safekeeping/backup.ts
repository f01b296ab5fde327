import { bilingual } from '../bilingual';

export const backup = bilingual(
    {
        title: 'Backup',
        about: 'One file with your records, photos, memos, plans and settings.',
        last: 'Last: {{date}}',
        never: 'No backup yet',
        make: 'Back up now',
        making: 'Writing and checking the backup',
        ready: 'Checked and ready',
        keepElsewhere: 'Keep the file ({{size}}) somewhere other than this phone.',
        offer: 'Save or send the file',
        incomplete_one: '{{count}} item is damaged on this phone and could not be backed up whole.',
        incomplete_other:
            '{{count}} items are damaged on this phone and could not be backed up whole.',
        hikeUnderWay: 'The hike under way is not in it. Back up again after you finish.',
        restore: 'Restore from a backup',
        restoreTitle: 'Restore',
        restoreAbout: 'Deletes nothing and keeps newer edits',
        checking: 'Checking the backup',
        merging: 'Restoring',
        restored: 'Backup restored',
        brought: 'Added or updated on this phone:',
        nothingNew: 'This phone already had every record, photo, memo and plan in it.',
        notIncluded:
            'A backup holds no offline maps and no purchase. On a new phone, download your maps again and restore Pro.',
        kinds: { records: 'Records', plans: 'Plans', memos: 'Memos', photos: 'Photos' },
    },
    {
        title: 'バックアップ',
        about: '記録・写真・メモ・計画・設定を1つのファイルにまとめます。',
        last: '前回：{{date}}',
        never: '未作成',
        make: 'バックアップを作成',
        making: 'バックアップを作成・検証中',
        ready: '作成と検証が完了しました',
        keepElsewhere: 'ファイル（{{size}}）は、この端末以外の場所に保管してください。',
        offer: 'ファイルを保存・送信',
        incomplete_other:
            'この端末で壊れている{{count}}件は、完全にはバックアップできませんでした。',
        hikeUnderWay: '記録中の山行は含まれません。終了後にもう一度バックアップしてください。',
        restore: 'バックアップから復元',
        restoreTitle: '復元',
        restoreAbout: '今あるデータは消えません',
        checking: 'バックアップを検証中',
        merging: '復元中',
        restored: '復元しました',
        brought: 'この端末に追加・更新したデータ：',
        nothingNew: '記録・写真・メモ・計画は、すべてこの端末にありました。',
        notIncluded:
            'オフライン地図とProの購入情報は含まれません。新しい端末では、地図のダウンロードと購入の復元を行ってください。',
        kinds: { records: '記録', plans: '計画', memos: 'メモ', photos: '写真' },
    }
);
