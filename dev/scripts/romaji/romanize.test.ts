import { romanizeName } from './romanize';

test.each([
    ['上高地', 'かみこうち', 'Kamikochi'],
    ['大倉', 'おおくら', 'Okura'],
    ['遠見', 'とおみ', 'Tomi'],
    ['横尾', 'よこお', 'Yokoo'],
    ['白馬岳', 'しろうまだけ', 'Shiroumadake'],
    ['権現山', 'ごんげんやま', 'Gongenyama'],
    ['合戦小屋', 'がっせんごや', 'Gassen Hut'],
    ['夜叉神峠小屋', 'やしゃじんとうげこや', 'Yashajin Pass Hut'],
])('spells %s (%s) as %s', (name, reading, expected) => {
    expect(romanizeName(name, reading)).toBe(expected);
});
