import { bilingual } from '../bilingual';

export const pro = bilingual(
    {
        title: 'Yamashiori Pro',
        reasons: {
            records:
                'The free version holds {{records}} records. Further hikes are kept whole as drafts, and Pro turns them into records.',
            mapAreas: 'The free version holds {{mapAreas}} offline maps.',
            sync: 'Sync is part of Pro.',
        },
        benefits: {
            records: 'Unlimited records',
            mapAreas: 'Unlimited offline maps',
            sync: 'Sync through your own cloud',
        },
        terms: 'One purchase. No subscription, no account.',
        buy: 'Buy Pro for {{price}}',
        loadingPrice: 'Asking the store for the price',
        restore: 'Restore purchase',
        pending: 'The store is waiting for payment or approval. Pro starts as soon as it is done.',
        unlocked: 'Pro is unlocked. Thank you!',
        owned: 'Unlocked',
        ownedDetail: 'Unlimited records and offline maps, and sync.',
        freeDetail: 'The free version holds {{records}} records and {{mapAreas}} offline maps.',
        see: 'Buy or restore Pro',
    },
    {
        title: '山しおり Pro',
        reasons: {
            records:
                '無料版で残せる記録は{{records}}件までです。それ以降の山行は下書きとしてそのまま保管され、Proにすると記録になります。',
            mapAreas: '無料版で保存できるオフライン地図は{{mapAreas}}件までです。',
            sync: '同期はProの機能です。',
        },
        benefits: {
            records: '記録が無制限',
            mapAreas: 'オフライン地図が無制限',
            sync: '自分のクラウドで同期',
        },
        terms: '買い切りです。月額料金もアカウント登録もありません。',
        buy: '{{price}}で購入',
        loadingPrice: 'ストアに価格を確認中',
        restore: '購入を復元',
        pending: 'ストアでの支払いまたは承認を待っています。完了するとすぐにProになります。',
        unlocked: 'Proになりました。ありがとうございます！',
        owned: '購入済み',
        ownedDetail: '記録と地図が無制限で、同期も使えます。',
        freeDetail:
            '無料版では記録を{{records}}件、オフライン地図を{{mapAreas}}件まで保存できます。',
        see: 'Proを購入・復元',
    }
);
