import type { ReactNode } from 'react';
import { Label } from '@/components';
import { clockTime } from '../utils/clockTime';

export function Clock({ ms, testID }: { ms: number; testID?: string }): ReactNode {
    return (
        <Label variant="detailStrong" testID={testID} style={{ fontVariant: ['tabular-nums'] }}>
            {clockTime(ms)}
        </Label>
    );
}
