import { bilingual } from '../bilingual';

export const errors = bilingual(
    {
        gone: 'This record has been deleted.',
        tooLarge: 'This file is over the limit of {{limitMb}} MB. Split it and try again.',
        emptyFile: 'This file is empty.',
        otherFormat:
            'Only GPX and CSV files can be read. Save a spreadsheet as CSV, or unpack an archive first.',
        notGpx: 'This is not a GPX file: line {{line}}, column {{column}} should open a <gpx> element.',
        gpxBroken: 'The GPX file is damaged at line {{line}}, column {{column}}. Export it again.',
        gpxCut: 'The GPX file is cut off at line {{line}}, column {{column}}. Export it again.',
        gpxUnescaped:
            'The GPX file has an “&” or a tag that is never closed before line {{line}}, column {{column}}. Export it again without “&” in its title.',
        gpxPosition:
            'The point at line {{line}}, column {{column}} has no readable latitude and longitude.',
        gpxTime: '“{{value}}” at line {{line}}, column {{column}} is not a time.',
        noTrack: 'This GPX file holds no track or route.',
        csvHeader:
            'No header row was found. A logbook needs headings such as “Date, Mountain”, and a track “Latitude, Longitude”.',
        csvBinary:
            'This is not plain text: line {{line}} holds a control character. Save the file as CSV again.',
        csvTooLong:
            'A logbook may have up to {{limit}} rows. If this is a track, head its columns “Latitude, Longitude”.',
        csvSameDate:
            'A logbook may have up to {{limit}} rows with the same date. If this is a track, head its columns “Latitude, Longitude”.',
        csvNoRows: 'There are no rows below the header.',
        csvQuote: 'Row {{row}}: a quotation mark (") is not closed, or has text right after it.',
        csvShifted:
            'Row {{row}} has more cells than the header. Put a value that holds a comma in quotation marks.',
        csvNoDate: 'Row {{row}} has no date.',
        csvDate: 'Row {{row}}: “{{value}}” is not a date. Write it as 2024/8/3.',
        csvTime: 'Row {{row}}: “{{value}}” is not a date and time. Write it as 2024/8/3 6:30.',
        csvNumber: 'Row {{row}}: “{{value}}” is not a possible figure for {{heading}}.',
        csvDecimal:
            'Row {{row}}: “{{value}}” under {{heading}} could be thousands or a decimal. Write it without a separator.',
        csvPosition: 'Row {{row}}: “{{value}}” under {{heading}} is not in decimal degrees.',
    },
    {
        gone: 'この記録は削除されています。',
        tooLarge: 'ファイルが上限の{{limitMb}} MBを超えています。分割してお試しください。',
        emptyFile: 'このファイルは空です。',
        otherFormat:
            '読み込めるのはGPXとCSVです。表計算のファイルはCSVで保存し、圧縮ファイルは展開してください。',
        notGpx: 'GPXファイルではありません。{{line}}行目{{column}}文字目に<gpx>要素がありません。',
        gpxBroken:
            'GPXファイルの{{line}}行目{{column}}文字目が壊れています。書き出し直してください。',
        gpxCut: 'GPXファイルが{{line}}行目{{column}}文字目で途切れています。書き出し直してください。',
        gpxUnescaped:
            'GPXファイルの{{line}}行目{{column}}文字目までに、閉じていない「&」やタグがあります。タイトルから「&」を除いて書き出し直してください。',
        gpxPosition: '{{line}}行目{{column}}文字目の地点の緯度・経度を読み取れません。',
        gpxTime: '{{line}}行目{{column}}文字目の「{{value}}」を日時として読み取れません。',
        noTrack: 'このGPXファイルには軌跡もルートもありません。',
        csvHeader:
            '見出しの行が見つかりません。山行一覧には「日付,山名」、軌跡には「緯度,経度」のような見出しが必要です。',
        csvBinary:
            '{{line}}行目に制御文字があり、テキストとして読み込めません。CSVで保存し直してください。',
        csvTooLong:
            '山行一覧は{{limit}}行までです。軌跡の場合は見出しを「緯度,経度」にしてください。',
        csvSameDate:
            '山行一覧で同じ日付の行は{{limit}}行までです。軌跡の場合は見出しを「緯度,経度」にしてください。',
        csvNoRows: '見出しの下にデータがありません。',
        csvQuote: '{{row}}行目：引用符（"）が閉じていないか、直後に文字があります。',
        csvShifted:
            '{{row}}行目：見出しより列が多くなっています。カンマを含む値は引用符で囲んでください。',
        csvNoDate: '{{row}}行目：日付がありません。',
        csvDate:
            '{{row}}行目：「{{value}}」を日付として読み取れません。2024/8/3の形で入力してください。',
        csvTime:
            '{{row}}行目：「{{value}}」を日時として読み取れません。2024/8/3 6:30の形で入力してください。',
        csvNumber: '{{row}}行目：「{{value}}」は{{heading}}の値として読み取れません。',
        csvDecimal:
            '{{row}}行目：{{heading}}の「{{value}}」は桁区切りか小数か判断できません。区切りなしで入力してください。',
        csvPosition: '{{row}}行目：{{heading}}の「{{value}}」が十進の度数ではありません。',
    }
);
