import { useMemo, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';
import { showFailure } from '@/components';
import { t } from '@/i18n';
import type { PointerSample } from '@/page/input/pointer';
import { shareTrace } from '../utils/shareTrace';
import { TraceRecorder, type PadReading } from '../utils/TraceRecorder';
import { useInputRules } from './useInputRules';

interface StylusPad {
    readonly reading: PadReading;
    readonly onSamples: (samples: PointerSample[]) => void;
    readonly clear: () => void;
    readonly share: () => Promise<void>;
}

export function useStylusPad(): StylusPad {
    const rules = useInputRules();
    const [recorder, setRecorder] = useState(() => new TraceRecorder(rules));
    const [reading, setReading] = useState(recorder.reading);

    const onSamples = useMemo(() => {
        const record = (samples: PointerSample[]): void => {
            for (const sample of samples) recorder.feed(sample);
            setReading(recorder.reading);
        };
        return (samples: PointerSample[]): void => {
            'worklet';
            scheduleOnRN(record, samples);
        };
    }, [recorder]);

    return {
        reading,
        onSamples,
        clear: () => {
            const fresh = new TraceRecorder(rules);
            setRecorder(fresh);
            setReading(fresh.reading);
        },
        share: () => shareTrace(recorder.trace).catch(() => showFailure(t('stylus.pad.notShared'))),
    };
}
