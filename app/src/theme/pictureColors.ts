import { lightColors } from './colors';

/** For cards, timelapses and whatever lies over a photo: the same on light and dark. */
export const pictureColors = {
    deep: lightColors.primary,
    deepRaised: '#3B6272',
    night: '#0B171C',
    mint: lightColors.activeTab,
    teal: lightColors.figure,
    mist: '#CFE9E4',
    light: '#FFFFFF',
    paper: '#F7F4EC',
    paperShade: '#DCE6DC',
    mapGround: '#E9EFE6',
    /** Pales the map, so that the route stands out. */
    mapWash: '#FFFFFF30',
    creditGround: '#FFFFFFD9',
    trail: '#26465359',
    route: lightColors.notification,
    routeAhead: '#D1406C4D',
};
