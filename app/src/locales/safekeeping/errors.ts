import { bilingual } from '../bilingual';

export const errors = bilingual(
    {
        storeOffline: 'The store cannot be reached offline. Try again when you have a signal.',
        storeFailed:
            'The store could not complete that. Check that you are signed in to it, and try again.',
        nothingToRestore: 'This store account has not bought Pro.',
        notABackup:
            '{{file}} is not a Yamashiori backup. Choose the .tar file just as it was saved.',
        newerBackup: 'This backup was made by a newer Yamashiori. Update the app, then restore it.',
        unsafePath:
            'Not restored: the backup holds a path that does not belong in it ({{path}}). Nothing has changed.',
        damaged:
            'Not restored: the backup is damaged, and nothing has changed. These files do not match:\n{{files}}',
        damagedEnd: 'Not restored: the end of {{file}} is damaged. Nothing has changed.',
        cutShort:
            'Not restored: the backup is cut short at {{path}}. Nothing has changed. Copy or download it again.',
        memberTooLarge:
            '{{path}} is larger than the {{megabytes}}\u00a0MB that one file in a backup may be.',
        notVerified: 'The backup did not read back correctly and was removed. Try again.',
        noRoom: 'This needs {{megabytes}}\u00a0MB of free storage. Free some space and try again.',
        restoreUnfinished:
            'The restore was interrupted. Nothing is lost: it finishes the next time you open the app. If storage is full, free some space first.',
        restoreAgain:
            'An interrupted restore could not be finished. Restore the same backup again.',
        syncOffline: 'Offline. Changes are sent when you have a signal.',
        syncTimedOut: 'The cloud storage did not answer. Sync will try again.',
        syncUnreadable: 'Some files in the cloud cannot be read yet. Sync will try again.',
        syncDamagedHere:
            'Something on this phone is damaged and was not sent. Restoring a backup can mend it.',
        syncNewer: 'Another device uses a newer Yamashiori. Update the app to receive its changes.',
        iCloudOff:
            'iCloud Drive is off. Sign in to iCloud and allow Yamashiori in the phone’s settings.',
        noFolder: 'The sync folder cannot be opened. Turn sync off and on to choose it again.',
    },
    {
        storeOffline: 'オフラインのためストアに接続できません。電波のある場所でお試しください。',
        storeFailed:
            'ストアでの処理が完了しませんでした。ストアにサインインしているか確認して、もう一度お試しください。',
        nothingToRestore: 'このストアアカウントにはProの購入履歴がありません。',
        notABackup:
            '{{file}}は山しおりのバックアップではありません。保存したままの.tarファイルを選んでください。',
        newerBackup:
            '新しいバージョンの山しおりで作られたバックアップです。アプリを更新してから復元してください。',
        unsafePath:
            'バックアップに不正なパス（{{path}}）が含まれているため、復元しませんでした。データは変更されていません。',
        damaged:
            'バックアップが壊れているため、復元しませんでした。データは変更されていません。一致しないファイル：\n{{files}}',
        damagedEnd:
            '{{file}}の末尾が壊れているため、復元しませんでした。データは変更されていません。',
        cutShort:
            'バックアップが{{path}}で途切れているため、復元しませんでした。データは変更されていません。コピーまたはダウンロードをやり直してください。',
        memberTooLarge:
            '{{path}}が、バックアップ内の1ファイルの上限（{{megabytes}}\u00a0MB）を超えています。',
        notVerified:
            'バックアップを正しく読み戻せなかったため削除しました。もう一度お試しください。',
        noRoom: '{{megabytes}}\u00a0MBの空き容量が必要です。容量を空けてもう一度お試しください。',
        restoreUnfinished:
            '復元が中断されました。データは失われておらず、次にアプリを開いたときに完了します。空き容量が足りない場合は、先に容量を空けてください。',
        restoreAgain:
            '中断された復元を完了できませんでした。同じバックアップからもう一度復元してください。',
        syncOffline: 'オフラインです。電波が戻ると変更を送信します。',
        syncTimedOut: 'クラウドストレージから応答がありません。自動で再試行します。',
        syncUnreadable: 'クラウドにまだ読み込めないファイルがあります。自動で再試行します。',
        syncDamagedHere:
            'この端末に壊れたデータがあり、送信できませんでした。バックアップから復元すると直る場合があります。',
        syncNewer:
            'ほかの端末の山しおりが新しいバージョンです。変更を受け取るにはアプリを更新してください。',
        iCloudOff:
            'iCloud Driveがオフです。端末の設定でiCloudにサインインし、山しおりを許可してください。',
        noFolder:
            '同期フォルダを開けません。同期をオフにしてからオンにし、フォルダを選び直してください。',
    }
);
