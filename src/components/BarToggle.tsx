import type { ComponentProps, ReactNode } from 'react';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { useIsNarrow } from './windowWidth';

/** An option that is on or off: a chip, or only its icon in a narrow bar. */
export function BarToggle(props: ComponentProps<typeof IconButton>): ReactNode {
    return useIsNarrow() ? <IconButton {...props} /> : <Chip {...props} />;
}
