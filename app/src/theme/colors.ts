/** The same on light and dark, because the map under them is. */
export const routeColors = {
    ahead: '#00B0FF',
    aheadCasing: '#1C68D1',
    walked: '#BBBDBF',
    walkedCasing: '#8C8F91',
};

export const lightColors = {
    // The first six are those that React Navigation reads.
    background: '#E4ECEA',
    card: '#FFFFFF',
    text: '#0D0E0E',
    primary: '#264653',
    border: '#77818A',
    notification: '#D1406C',

    onPrimary: '#FFFFFF',
    /** A filled button, and the text on it. */
    action: '#264653',
    onAction: '#FFFFFF',
    /** Subheadings, links and icons on the page or a card. */
    heading: '#264653',
    muted: '#535C62',
    figure: '#1D6D5D',
    accent: '#B8305A',
    activeTab: '#78DBC8',
    scrim: '#26465366',
    divider: '#DDE3E2',
    progress: '#2A9D87',
    /** The ground of a progress bar, a chip or an inset on a card. */
    well: '#EFF0F1',

    /** Fills that always carry a word or number, in `onGrade`. */
    easy: '#22C55E',
    medium: '#F59E0B',
    hard: '#EF4444',
    onGrade: '#0D0E0E',

    danger: '#B42318',
    dangerGround: '#FDE7E5',
    warning: '#7A4B00',
    warningGround: '#FDF0D5',
    infoGround: '#D3EAE4',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
    ...lightColors,
    background: '#0D0E0E',
    card: '#1F2937',
    text: '#FFFFFF',
    border: '#8B96A3',
    action: '#78DBC8',
    onAction: '#0D0E0E',
    heading: '#CFE9E4',
    muted: '#B4BCC6',
    figure: '#78DBC8',
    accent: '#F58FB0',
    scrim: '#000000A6',
    divider: '#374151',
    well: '#313D4F',
    danger: '#FFA39B',
    dangerGround: '#4A1A17',
    warning: '#FBCB6E',
    warningGround: '#40300F',
    infoGround: '#173B3A',
};
