import { bilingual } from './bilingual';
import { climbingNotice, noticePage } from './climbingNotice';
import { planEditor } from './planEditor';
import { planWarnings } from './planWarnings';

export const planning = bilingual(
    {
        editor: planEditor.en,
        warnings: planWarnings.en,
        notice: climbingNotice.en,
        page: noticePage.en,
        save: {
            title: 'Save Plan',
            name: 'Plan name',
            changes: 'Save changes',
            asNew: 'Save as a new plan',
            full: 'Saved Plans is full',
            manage: 'Open Saved Plans',
        },
        list: {
            title: 'Saved Plans',
            count: '{{saved}} of {{limit}} plans',
            hint: 'Swipe a plan left to rename or delete it.',
            empty: 'No saved plans yet',
            emptyAdvice: 'Choose a course, set your times and tap Save Plan.',
            actionsFor: 'Rename or delete {{name}}',
            rename: 'Rename',
            deleteTitle: 'Delete this plan?',
            deleteMessage: '“{{name}}” will be deleted. Your records and maps stay.',
        },
        kept: {
            title: 'Unsaved plan kept: {{name}}',
            resume: 'Continue it',
            discard: 'Discard',
            discardTitle: 'Discard these changes?',
            discardMessage: 'The unsaved changes to “{{name}}” will be lost.',
        },
        errors: {
            nameEmpty: 'Enter a name.',
            nameTooLong: 'Use at most {{max}} characters. This name has {{length}}.',
            limit: 'You can keep up to {{limit}} plans. Delete one to save another.',
            gone: 'That plan is no longer there.',
            minutes: 'Enter whole minutes from 0 to {{max}}.',
            pace: 'Enter a pace from {{min}} to {{max}}.',
        },
    },
    {
        editor: planEditor.ja,
        warnings: planWarnings.ja,
        notice: climbingNotice.ja,
        page: noticePage.ja,
        save: {
            title: '計画を保存',
            name: '計画の名前',
            changes: '上書き保存',
            asNew: '別の計画として保存',
            full: '保存できる計画の上限です',
            manage: '保存した計画を開く',
        },
        list: {
            title: '保存した計画',
            count: '{{saved}} / {{limit}}件',
            hint: '左にスワイプすると、名前の変更や削除ができます。',
            empty: '保存した計画はまだありません',
            emptyAdvice: 'コースを選んで時刻を決め、「計画を保存」を押してください。',
            actionsFor: '{{name}}の名前変更・削除',
            rename: '名前を変更',
            deleteTitle: 'この計画を削除しますか？',
            deleteMessage: '「{{name}}」を削除します。記録や地図は残ります。',
        },
        kept: {
            title: '未保存の計画があります：{{name}}',
            resume: '編集に戻る',
            discard: '破棄',
            discardTitle: '変更を破棄しますか？',
            discardMessage: '「{{name}}」の保存していない変更は失われます。',
        },
        errors: {
            nameEmpty: '名前を入力してください。',
            nameTooLong: '名前は{{max}}文字までです（現在{{length}}文字）。',
            limit: '保存できる計画は{{limit}}件までです。どれかを削除してから保存してください。',
            gone: 'この計画は見つかりませんでした。',
            minutes: '0〜{{max}}の整数（分）で入力してください。',
            pace: 'ペースは{{min}}〜{{max}}で入力してください。',
        },
    }
);
