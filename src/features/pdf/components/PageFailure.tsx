import type { ReactNode } from 'react';
import { Block, Label } from '@/components';

export function PageFailure({ cause }: { cause: string }): ReactNode {
    return (
        <Block flex={1} justifyContent="center" padding="m">
            <Label color="quiet" textAlign="center" role="alert">
                {cause}
            </Label>
        </Block>
    );
}
