import type { ReactNode } from 'react';
import { Block } from './Block';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
    const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
    return (
        <Block
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            height={6}
            borderRadius="pill"
            backgroundColor="hairline"
        >
            <Block
                width={`${percent}%`}
                height="100%"
                borderRadius="pill"
                backgroundColor="accent"
            />
        </Block>
    );
}
