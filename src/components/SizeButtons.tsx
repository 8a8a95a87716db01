import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Tappable } from './Tappable';
import { useIsNarrow } from './windowWidth';

interface SizeButtonsProps<Size> {
    sizes: readonly Size[];
    value: Size;
    onChange(size: Size): void;
    labelOf(size: Size): string;
    sampleOf(size: Size): ReactNode;
}

/** A button for each size of a tool. A narrow bar has one, which steps through them. */
export function SizeButtons<Size extends string>({
    sizes,
    value,
    onChange,
    labelOf,
    sampleOf,
}: SizeButtonsProps<Size>): ReactNode {
    const steps = useIsNarrow();
    const next = sizes[(sizes.indexOf(value) + 1) % sizes.length]!;
    return (steps ? [value] : sizes).map((size, place) => (
        <Tappable
            key={place}
            label={labelOf(size)}
            accessibilityHint={steps ? t('common.changesTo', { next: labelOf(next) }) : undefined}
            selected={size === value}
            alignItems="center"
            justifyContent="center"
            borderRadius="l"
            backgroundColor={size === value ? 'hairline' : 'clear'}
            onPress={() => onChange(steps ? next : size)}
        >
            {sampleOf(size)}
        </Tappable>
    ));
}
