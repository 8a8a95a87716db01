import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Block, Label } from '@/components';
import { formatDuration, type Weekday } from '@/features/study';
import { t } from '@/i18n';
import { TEXT_GROWTH } from '@/theme';

const TALLEST_BAR = 96;
const PILL = { width: 10, borderRadius: 'pill' } as const;
// So that a first few minutes don't fill the chart.
const LEAST_SCALE_SECONDS = 15 * 60;

function Bar({ weekday, scale }: { weekday: Weekday; scale: number }): ReactNode {
    const { date, seconds, isToday } = weekday;
    const minutes = Math.floor(seconds / 60);
    const emphasis = {
        variant: isToday ? 'caption' : 'small',
        color: isToday ? 'text' : 'quiet',
        maxFontSizeMultiplier: TEXT_GROWTH.bar,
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
            {seconds > 0 && <Label {...emphasis}>{minutes || '<1'}</Label>}
            <Block
                {...PILL}
                height={TALLEST_BAR}
                justifyContent="flex-end"
                backgroundColor="recessed"
            >
                {seconds > 0 && (
                    <Block
                        {...PILL}
                        height={PILL.width + ((TALLEST_BAR - PILL.width) * seconds) / scale}
                        backgroundColor="accent"
                        opacity={isToday ? 1 : 0.55}
                    />
                )}
            </Block>
            <Label {...emphasis} textTransform="none" letterSpacing={0}>
                {format(date, 'EEE')}
            </Label>
        </Block>
    );
}

/** The minutes of each day, Monday to Sunday. */
export function WeekChart({ days }: { days: readonly Weekday[] }): ReactNode {
    const scale = Math.max(LEAST_SCALE_SECONDS, ...days.map((day) => day.seconds));
    return (
        <Block flexDirection="row">
            {days.map((weekday) => (
                <Bar key={weekday.day} weekday={weekday} scale={scale} />
            ))}
        </Block>
    );
}
