import { darkColors, lightColors } from './colors';

function luminance(hex) {
    const [r, g, b] = hex
        .match(/\w\w/g)
        .map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const PAGES = ['background', 'card', 'well'];
const GROUNDS = {
    text: [...PAGES, 'infoGround', 'warningGround', 'dangerGround'],
    heading: [...PAGES, 'infoGround'],
    muted: PAGES,
    figure: PAGES,
    accent: PAGES,
    danger: [...PAGES, 'dangerGround'],
    warning: [...PAGES, 'warningGround'],
    onAction: ['action'],
    onPrimary: ['primary'],
    activeTab: ['primary'],
    onGrade: ['easy', 'medium', 'hard'],
};

test.each([
    ['light', lightColors],
    ['dark', darkColors],
])('all %s text has a contrast of 4.5', (_name, colors) => {
    const faint = Object.entries(GROUNDS).flatMap(([ink, grounds]) =>
        grounds
            .filter(
                (ground) =>
                    Math.abs(Math.log(luminance(colors[ink]) / luminance(colors[ground]))) <
                    Math.log(4.5)
            )
            .map((ground) => `${ink} on ${ground}`)
    );
    expect(faint).toEqual([]);
});
