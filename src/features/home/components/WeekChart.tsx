import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Block, Label } from '@/components';
import { formatDuration, type Weekday } from '@/features/study';
import { t } from '@/i18n';

const TALLEST_BAR = 96;
const BAR_WIDTH = 10;
// So that a first few minutes don't fill the chart.
const LEAST_SCALE_SECONDS = 15 * 60;

function Bar({ weekday, scale }: { weekday: Weekday; scale: number }): ReactNode {
    const { date, seconds, isToday } = weekday;
    const minutes = Math.floor(seconds / 60);
    const emphasis = {
        variant: isToday ? 'caption' : 'small',
        color: isToday ? 'text' : 'quiet',
    } as const;
    return (
        <Block
            accessible
            role="img"
            aria-label={t('home.bar', { day: format(date, 'EEEE'), time: formatDuration(seconds) })}
            flex={1}
            alignItems="center"
            justifyContent="flex-end"
            gap="xs"
        >
            {seconds > 0 && (
                <Label {...emphasis} maxFontSizeMultiplier={1.3}>
                    {minutes || '<1'}
                </Label>
            )}
            <Block
                width={BAR_WIDTH}
                height={BAR_WIDTH + ((TALLEST_BAR - BAR_WIDTH) * seconds) / scale}
                borderRadius="pill"
                backgroundColor={seconds === 0 ? 'hairline' : 'accent'}
                opacity={isToday || seconds === 0 ? 1 : 0.55}
            />
            <Label {...emphasis} textTransform="none" letterSpacing={0} maxFontSizeMultiplier={1.3}>
                {format(date, 'EEE')}
            </Label>
        </Block>
    );
}

/** The minutes of each day, Monday to Sunday. */
export function WeekChart({ days }: { days: readonly Weekday[] }): ReactNode {
    const scale = Math.max(LEAST_SCALE_SECONDS, ...days.map((day) => day.seconds));
    return (
        <Block flexDirection="row" minHeight={TALLEST_BAR + 40}>
            {days.map((weekday) => (
                <Bar key={weekday.day} weekday={weekday} scale={scale} />
            ))}
        </Block>
    );
}
