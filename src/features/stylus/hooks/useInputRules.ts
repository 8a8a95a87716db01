import { useMemo } from 'react';
import type { InputRules } from '@/page/input/pointer';
import { fingerDraws, sideButtonErase } from '../stores/stylusSettings';

export function useInputRules(): InputRules {
    const buttonErases = sideButtonErase.useValue();
    const fingersDraw = fingerDraws.useValue() ?? true;
    return useMemo(
        () => ({ sideButtonErase: buttonErases, fingerDraws: fingersDraw }),
        [buttonErases, fingersDraw],
    );
}
