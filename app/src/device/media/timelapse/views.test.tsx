import { render, screen } from '@testing-library/react-native';
import TimelapseEncoder from './TimelapseEncoder';
import VideoPlayer from './VideoPlayer';

jest.mock('expo-video', () => ({
    VideoView: 'VideoView',
    useVideoPlayer: jest.fn((uri, setUp) => {
        const player = { uri, play: jest.fn() };
        setUp(player);
        return player;
    }),
}));
jest.mock('./EncoderPage', () => 'EncoderPage');

test('the video loops in silence, and leaves other audio playing', () => {
    render(<VideoPlayer uri="file:///a.mp4" label="Timelapse" />);
    const { player } = screen.getByLabelText('Timelapse').props;
    expect(player).toMatchObject({
        uri: 'file:///a.mp4',
        loop: true,
        muted: true,
        audioMixingMode: 'mixWithOthers',
    });
    expect(player.play).toHaveBeenCalled();
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'a web view that dies (%s) is a failure, not a wait',
    (event) => {
        const onFailed = jest.fn();
        render(<TimelapseEncoder onFailed={onFailed} />);
        screen.UNSAFE_getByType('EncoderPage').props.dom[event]();
        expect(onFailed).toHaveBeenCalledWith(expect.any(String));
    }
);
