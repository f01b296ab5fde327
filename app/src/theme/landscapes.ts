/** The colours of a mountain's picture, by the zone that its summit reaches. */
export const LANDSCAPES = [
    {
        aboveM: 2500,
        sky: ['#3F7CB5', '#F6DDC4'],
        crest: '#F4F7F8',
        slope: '#6C8B9B',
        foot: '#264653',
    },
    {
        aboveM: 1500,
        sky: ['#6FB7CF', '#EAF5EE'],
        crest: '#9CCBB0',
        slope: '#2A9D87',
        foot: '#264653',
    },
    {
        aboveM: -Infinity,
        sky: ['#9ADBD3', '#FBF3D5'],
        crest: '#A9CF6E',
        slope: '#4FA56B',
        foot: '#207665',
    },
];
