const KATAKANA_TO_HIRAGANA = 0x60;

const USUAL_KANJI: Record<string, string> = {
    嶽: '岳',
    峯: '峰',
    剱: '剣',
    劔: '剣',
    劒: '剣',
    劍: '剣',
    龍: '竜',
    澤: '沢',
    嶋: '島',
    檜: '桧',
    瀧: '滝',
    國: '国',
    髙: '高',
    﨑: '崎',
    籠: '篭',
    鷄: '鶏',
    藏: '蔵',
    佛: '仏',
    寶: '宝',
};
const OLD_KANJI = new RegExp(`[${Object.keys(USUAL_KANJI).join('')}]`, 'g');

/** Small words that a name spells in several ways, once katakana has become hiragana. */
const PARTICLES: Record<string, string> = {
    ゖ: 'が',
    ゕ: 'が',
    け: 'が',
    か: 'が',
    之: 'の',
    乃: 'の',
    っ: 'つ',
};
const PARTICLE_AFTER_KANJI = /([一-鿿々])([ゖゕけか之乃っ])(?=[一-鿿]|$)/g;

const HEPBURN: Record<string, string> = {
    si: 'shi',
    ti: 'chi',
    tu: 'tsu',
    hu: 'fu',
    zi: 'ji',
    di: 'ji',
    du: 'zu',
    dzu: 'zu',
    sy: 'sh',
    ty: 'ch',
    zy: 'j',
    jy: 'j',
    tch: 'cch',
    shu: 'shu',
    chu: 'chu',
};
const OTHER_ROMANISATION = new RegExp(Object.keys(HEPBURN).join('|'), 'g');

/** One form for all the ways of writing a name: width, case, kana, old kanji, romanisation. */
export function foldName(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
        .toLowerCase()
        .replace(/^\s*(mt|mount\b)/, '')
        .replace(/[\s\ue000-\uf8ff!-/:-@[-`{-~・、。‐’]/g, '')
        .replace(/[ァ-ヶ]/g, (kana) =>
            String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA)
        )
        .replace(/[ぢづ]/g, (kana) => (kana === 'ぢ' ? 'じ' : 'ず'))
        .replace(OLD_KANJI, (kanji) => USUAL_KANJI[kanji])
        .replace(
            PARTICLE_AFTER_KANJI,
            (_all, kanji: string, particle: string) => kanji + PARTICLES[particle]
        )
        .replace(/[ゖゕ]/g, 'が')
        .replace(OTHER_ROMANISATION, (letters) => HEPBURN[letters])
        .replace(/m(?=[bmp])|n+/g, 'n')
        .replace(/o(?:[ou]+|h(?![aeiouy]|$))/g, 'o')
        .replace(/u+/g, 'u');
}
