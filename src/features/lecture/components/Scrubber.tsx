import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { Block } from '@/components';
import { t } from '@/i18n';
import { TOUCH_SIZE, useColours } from '@/theme';
import { scrubTo, usePlayback } from '../stores/playback';
import { clockTime } from '../utils/clockTime';
import { Clock } from './Clock';

export function Scrubber({ durationMs }: { durationMs: number }): ReactNode {
    const colours = useColours();
    const positionMs = usePlayback((state) => state.positionMs);
    const [heldMs, setHeldMs] = useState<number | null>(null);
    const shownMs = heldMs ?? positionMs;
    return (
        <Block flexDirection="row" alignItems="center" gap="s" flex={1}>
            <Clock ms={shownMs} testID="playback-time" />
            <Slider
                aria-label={t('lecture.position')}
                aria-valuetext={clockTime(shownMs)}
                style={{ flex: 1, height: TOUCH_SIZE }}
                maximumValue={durationMs}
                value={shownMs}
                tapToSeek
                thumbTintColor={colours.accent}
                minimumTrackTintColor={colours.accent}
                maximumTrackTintColor={colours.hairline}
                onSlidingStart={setHeldMs}
                // A screen reader's step changes the value with no slide around it.
                onValueChange={heldMs === null ? scrubTo : setHeldMs}
                onSlidingComplete={(ms) => {
                    scrubTo(ms);
                    setHeldMs(null);
                }}
            />
            <Clock ms={durationMs} />
        </Block>
    );
}
