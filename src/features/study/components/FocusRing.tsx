import type { ReactNode } from 'react';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Block, Label } from '@/components';
import { t } from '@/i18n';
import { useColours } from '@/theme';
import { useClockReading } from '../hooks/useClockReading';
import { secondsLeft, type FocusBlock } from '../stores/focusBlock';

const DIGITS = { fontSize: 56, lineHeight: 64, style: { fontVariant: ['tabular-nums' as const] } };

function statusOf(block: FocusBlock | null): string {
    if (!block) return t('study.focus.ready');
    return t(block.runningSince === null ? 'study.focus.paused' : 'study.focus.running');
}

/** Shows what is left of `block`, or the `minutes` that the next one will last. */
export function FocusRing({
    block,
    minutes,
}: {
    block: FocusBlock | null;
    minutes: number;
}): ReactNode {
    const colours = useColours();
    const duration = (block?.plannedMin ?? minutes) * 60;
    const left = useClockReading(block?.runningSince ? 200 : null, (now) =>
        block ? secondsLeft(block, now) : duration,
    );
    return (
        <Block alignSelf="center" alignItems="center" justifyContent="center">
            {/* Left to play, the ring counts frames, which stop while the screen is locked. */}
            <CountdownCircleTimer
                key={left}
                duration={duration}
                initialRemainingTime={left}
                size={260}
                strokeWidth={10}
                colors={colours.accent as ColorFormat}
                trailColor={colours.hairline as ColorFormat}
            />
            <Block position="absolute" alignItems="center">
                <Label variant="display" role="timer" maxFontSizeMultiplier={1.1} {...DIGITS}>
                    {`${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`}
                </Label>
                <Label variant="caption">{statusOf(block)}</Label>
            </Block>
        </Block>
    );
}
